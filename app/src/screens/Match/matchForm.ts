import {
  checkMeeting,
  checkTeams,
  LIMITS,
  matchSchema,
  type Championship,
  type Match,
  type Team,
} from '@league/rules';
import dayjs from 'dayjs';
import { z } from 'zod';
import { matchTexts as texts } from '../../texts/setup';
import { readClock, readDay } from './typedKickoff';

export const DAY_SHOWN = 'D MMM YYYY';

const teamId = z.string().nullable().pipe(z.string(texts.teamRequired));

const fields = z.object({
  homeTeamId: teamId,
  awayTeamId: teamId,
  day: z
    .string()
    .transform(readDay)
    .pipe(z.string(texts.dateError))
    .refine(
      day => matchSchema.shape.kickoff.safeParse(`${day}T12:00:00Z`).success,
      texts.dateOutOfRange(LIMITS.year.min, LIMITS.year.max),
    ),
  clock: z.string().transform(readClock).pipe(z.string(texts.timeError)),
  venue: matchSchema.shape.venue,
});

export type MatchValues = z.input<typeof fields>;
export type ParsedMatch = z.output<typeof fields>;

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

/** A new match starts now, at the last venue, and between the only two teams if there are two. */
export const matchValues = (
  { matches, stored }: Fixtures,
  teams: readonly Team[],
): MatchValues => {
  const [home, away] = teams.length === 2 ? teams : [];
  const kickoff = stored?.kickoff ?? dayjs().format();
  return {
    homeTeamId: stored?.homeTeamId ?? home?.id ?? null,
    awayTeamId: stored?.awayTeamId ?? away?.id ?? null,
    day: dayjs(kickoff.slice(0, 10)).format(DAY_SHOWN),
    clock: kickoff.slice(11, 16),
    venue: (stored ?? matches[matches.length - 1])?.venue ?? '',
  };
};
