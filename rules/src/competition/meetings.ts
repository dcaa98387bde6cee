import groupBy from 'lodash-es/groupBy.js';
import type { Sides } from '../match/report';
import type { Championship, Match } from '../records/types';
import { refuse, type Refusal } from '../refusal';

type Meeting = Sides & Pick<Match, 'id' | 'status'>;

export const pairKey = ({ homeTeamId, awayTeamId }: Sides): string =>
  [homeTeamId, awayTeamId].sort().join();

/** The meetings of each pair that a single round-robin has more than once. */
const repeats = <M extends Meeting>(
  { format }: Pick<Championship, 'format'>,
  matches: readonly M[],
): M[][] =>
  format === 'single_round_robin'
    ? Object.values(groupBy(matches, pairKey)).filter(
        meetings => meetings.length > 1,
      )
    : [];

/** The matches of a single round-robin whose teams meet more than once. */
export const repeatedMeetings = (
  championship: Pick<Championship, 'format'>,
  matches: readonly Meeting[],
): Set<string> =>
  new Set(
    repeats(
      championship,
      matches.filter(match => match.status !== 'cancelled'),
    )
      .flat()
      .map(match => match.id),
  );

/** The results of each pair that is in a single round-robin's table more than once. */
export const countedTwice = <M extends Meeting>(
  championship: Pick<Championship, 'format'>,
  matches: readonly M[],
): M[][] =>
  repeats(
    championship,
    matches.filter(match => match.status === 'finished'),
  );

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
