import type { Match, MatchSheet } from '../records/types';
import { isStanding, type Score } from './report';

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

type AwardWrite = Pick<Match, 'id' | 'championshipId' | 'award'> &
  Partial<Pick<Match, 'status'>>;

/** Awarding a match finishes it. */
export const awardMatch = (
  { id, championshipId, status, lineUpFixed }: Match,
  award: Award,
): AwardWrite => ({
  id,
  championshipId,
  award: {
    ...award,
    statusBefore: status === 'in_progress' && lineUpFixed ? 'reopened' : status,
  },
  status: 'finished',
});

/** Gives the match back as it was recorded. An award that does not say how that was is judged by its events. */
export const takeAwardBack = ({ match, events }: MatchSheet): AwardWrite => {
  const { id, championshipId, award } = match;
  const before =
    award?.statusBefore ?? (events.some(isStanding) ? 'finished' : 'scheduled');
  const status = before === 'reopened' ? 'in_progress' : before;
  return {
    id,
    championshipId,
    award: null,
    ...(status !== 'finished' && { status }),
  };
};
