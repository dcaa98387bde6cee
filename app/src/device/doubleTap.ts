/** A tap this soon after another, and this near it, is the second half of a double tap. */
export const DOUBLE_TAP = { ms: 400, reach: 24 };

export type Spot = Record<'pageX' | 'pageY', number>;

export const isSameSpot = (last: Spot | null, tap: Spot): boolean =>
  last !== null &&
  Math.abs(tap.pageX - last.pageX) < DOUBLE_TAP.reach &&
  Math.abs(tap.pageY - last.pageY) < DOUBLE_TAP.reach;
