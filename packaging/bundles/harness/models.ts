export type Platform = 'android' | 'ios';

/** A kind of phone. Lengths are in points. */
export interface Model {
  platform: Platform;
  width: number;
  height: number;
  insets: { top: number; bottom: number; left: number; right: number };
  fontScale: number;
}

/** From the bottom of the screen, with its row of suggestions or its Done key. */
export const KEYBOARD_HEIGHT = 330;
export const PIXEL_RATIO = 3;

const SMALL = {
  width: 360,
  height: 740,
  insets: { top: 40, bottom: 24, left: 0, right: 0 },
};
const USUAL = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Each platform has both sizes and both text sizes. */
export const MODELS = {
  'android-360': { platform: 'android', ...SMALL, fontScale: 1 },
  'android-390-large-text': { platform: 'android', ...USUAL, fontScale: 1.5 },
  'ios-390': { platform: 'ios', ...USUAL, fontScale: 1 },
  'ios-360-large-text': { platform: 'ios', ...SMALL, fontScale: 1.35 },
} satisfies Record<string, Model>;
