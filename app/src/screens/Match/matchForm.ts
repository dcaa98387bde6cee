import {
  checkMeeting,
  checkTeams,
  kickoffDay,
  matchSchema,
  type Championship,
  type Match,
  type Team,
} from '@league/rules';
import dayjs from 'dayjs';
import findLast from 'lodash-es/findLast.js';
import { z } from 'zod';
import { matchTexts as texts } from '../../texts/setup';
import { kickoffForm, kickoffValues } from './kickoffForm';
import { lastAdded } from './lastAdded';

const teamId = z.string().nullable().pipe(z.string(texts.teamRequired));

const fields = kickoffForm.extend({
  homeTeamId: teamId,
  awayTeamId: teamId,
  venue: matchSchema.shape.venue,
});

interface Fixtures {
  championship: Championship;
  matches: readonly Match[];
  stored: Match | undefined;
  hasFixedTeams: boolean;
}

export const matchForm = ({
  championship,
  matches,
  stored,
  hasFixedTeams,
}: Fixtures): typeof fields =>
  fields.superRefine(({ homeTeamId, awayTeamId }, context) => {
    const sides = { homeTeamId, awayTeamId };
    // Two phones can each make the same meeting; its date and venue must stay editable.
    const keepsSides =
      stored?.homeTeamId === homeTeamId && stored.awayTeamId === awayTeamId;
    const meeting = {
      id: '',
      status: 'scheduled' as const,
      ...stored,
      ...sides,
    };
    const refusal = keepsSides
      ? null
      : (checkTeams(
          meeting,
          championship,
          hasFixedTeams ? stored : undefined,
        ) ?? checkMeeting(meeting, championship, matches));
    if (refusal) {
      context.addIssue({
        code: 'custom',
        path: ['awayTeamId'],
        message: refusal.message,
      });
    }
  });

/**
 * A new match starts now, unless the one before was added today for another day: then a round is
 * being typed in, and the date and time stay. So does the last venue.
 */
const newMatchDetails = (
  matches: readonly Match[],
): Pick<Match, 'kickoff' | 'venue'> => {
  const now = dayjs().format();
  const last = lastAdded(matches);
  const keepsDate =
    last &&
    dayjs(last.createdAt).isSame(now, 'day') &&
    kickoffDay(last.kickoff) !== kickoffDay(now);
  return {
    kickoff: keepsDate ? last.kickoff : now,
    venue: (last ?? findLast(matches, 'venue'))?.venue ?? null,
  };
};

/** Where a championship has only two teams, they are chosen. */
export const matchValues = (
  { matches, stored }: Fixtures,
  teams: readonly Team[],
): z.input<typeof fields> => {
  const [home, away] = teams.length === 2 ? teams : [];
  const { kickoff, venue } = stored ?? newMatchDetails(matches);
  return {
    homeTeamId: stored?.homeTeamId ?? home?.id ?? null,
    awayTeamId: stored?.awayTeamId ?? away?.id ?? null,
    ...kickoffValues(kickoff),
    venue: venue ?? '',
  };
};
