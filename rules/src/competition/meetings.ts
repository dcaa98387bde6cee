import groupBy from 'lodash-es/groupBy.js';
import type { Sides } from '../match/report';
import type { Championship, Match } from '../records/types';
import { refuse, type Refusal } from '../refusal';

type Meeting = Sides & Pick<Match, 'id' | 'status'>;

const pairKey = ({ homeTeamId, awayTeamId }: Sides): string =>
  [homeTeamId, awayTeamId].sort().join();

/** The matches of a single round-robin whose teams meet more than once. */
export const repeatedMeetings = (
  { format }: Pick<Championship, 'format'>,
  matches: readonly Meeting[],
): Set<string> => {
  const played =
    format === 'single_round_robin'
      ? matches.filter(match => match.status !== 'cancelled')
      : [];
  return new Set(
    Object.values(groupBy(played, pairKey))
      .filter(meetings => meetings.length > 1)
      .flatMap(meetings => meetings.map(match => match.id)),
  );
};

/** For the match editor only: the server keeps both meetings when two phones made one each. */
export const checkMeeting = (
  match: Meeting,
  championship: Pick<Championship, 'format'>,
  matches: readonly Meeting[],
): Refusal | null =>
  repeatedMeetings(championship, [
    ...matches.filter(({ id }) => id !== match.id),
    match,
  ]).has(match.id)
    ? refuse(
        'already_met',
        'These teams already have a match in this single round-robin. Cancel that one to play it again.',
      )
    : null;
