import type { Match } from '../records/types';
import type { Score } from './report';

export type Award = Pick<NonNullable<Match['award']>, 'to' | 'goals'>;

/** Awarded to neither side, a match has no goals. */
export const awardedScore = ({ to, goals }: Award): Score => ({
  homeGoals: to === 'home' ? goals : 0,
  awayGoals: to === 'away' ? goals : 0,
});

/** An award is the result only while its match is finished. */
export const awardInForce = ({
  status,
  award,
}: Pick<Match, 'status'> & { award?: Award | null }): Award | null =>
  (status === 'finished' && award) || null;
