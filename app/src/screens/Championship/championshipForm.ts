import {
  championshipSchema,
  checkChampionship,
  TIEBREAKS,
  type Championship,
  type Match,
  type Team,
} from '@league/rules';
import { z } from 'zod';
import { typedNumber } from '../../components/Input/TextField';
import type { Question } from '../../texts/common';
import { tableRulesTexts } from '../../texts/rulings';
import { championshipTexts } from '../../texts/setup';

const { shape } = championshipSchema;

/** An emptied field must not fall back to the default unseen. */
const points = (rule: z.ZodType<number>): z.ZodType<number, string> =>
  z
    .string()
    .trim()
    .min(1, championshipTexts.pointsRequired)
    .pipe(typedNumber(rule));

/** Empty and 0 both turn a suspension off. */
const offOr = (
  rule: z.ZodType<number | null>,
): z.ZodType<number | null, string> =>
  typedNumber(z.preprocess(typed => (typed === 0 ? null : typed), rule));

const fields = z.object({
  name: shape.name,
  year: typedNumber(shape.year),
  seasonLabel: shape.seasonLabel,
  format: shape.format,
  ptsWin: points(shape.ptsWin),
  ptsDraw: points(shape.ptsDraw),
  ptsLoss: points(shape.ptsLoss),
  teamIds: shape.teamIds,
  tiebreak: z.enum(TIEBREAKS),
  redBanMatches: offOr(shape.redBanMatches),
  yellowsPerBan: offOr(shape.yellowsPerBan),
});

export type ChampionshipValues = z.input<typeof fields>;
export type ParsedChampionship = z.output<typeof fields>;

export const championshipForm = (matches: readonly Match[]): typeof fields =>
  fields.extend({
    teamIds: shape.teamIds.superRefine((teamIds, context) => {
      const refusal = checkChampionship({ teamIds, deleted: false }, matches);
      if (refusal) {
        context.addIssue(refusal.message);
      }
    }),
  });

/** A new championship starts with every team of the group that is not archived. */
export const championshipValues = (
  stored: Championship | undefined,
  teams: readonly Team[],
): ChampionshipValues => ({
  name: stored?.name ?? '',
  year: String(stored?.year ?? new Date().getFullYear()),
  seasonLabel: stored?.seasonLabel ?? '',
  format: stored?.format ?? 'league',
  ptsWin: String(shape.ptsWin.parse(stored?.ptsWin)),
  ptsDraw: String(shape.ptsDraw.parse(stored?.ptsDraw)),
  ptsLoss: String(shape.ptsLoss.parse(stored?.ptsLoss)),
  tiebreak: shape.tiebreak.parse(stored?.tiebreak),
  redBanMatches: String(stored?.redBanMatches ?? ''),
  yellowsPerBan: String(stored?.yellowsPerBan ?? ''),
  teamIds: teams
    .filter(team => stored?.teamIds.includes(team.id) ?? !team.archived)
    .map(team => team.id),
});

/** Asked when the points that were just typed reward a worse result more than a better one. */
export const oddPointsQuestion = (
  values: ParsedChampionship,
  changed: Partial<ParsedChampionship>,
): Question | undefined => {
  const pair = (
    [
      ['Win', 'Loss'],
      ['Win', 'Draw'],
      ['Draw', 'Loss'],
    ] as const
  ).find(
    ([better, worse]) =>
      values[`pts${better}`] < values[`pts${worse}`] &&
      (`pts${better}` in changed || `pts${worse}` in changed),
  );
  return pair && tableRulesTexts.oddPoints(pair[0], pair[1]);
};
