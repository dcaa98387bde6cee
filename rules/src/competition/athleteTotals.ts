import groupBy from 'lodash-es/groupBy.js';
import { readReport } from '../match/report';
import type { MatchSheet } from '../records/types';
import { byKickoff, kickoffDay, kickoffYear } from '../time';
import { readAppearances } from './appearances';

export const RANKING_CATEGORIES = [
  'scorers',
  'assists',
  'yellow',
  'red',
  'fouls',
  'absences',
  'saves',
] as const;

export type RankingCategory = (typeof RANKING_CATEGORIES)[number];

/** `scorers` holds goals; own goals are never among them. */
export type AthleteTotals = Record<
  RankingCategory | 'ownGoals' | 'played',
  number
>;

const noTotals = (): AthleteTotals => ({
  played: 0,
  scorers: 0,
  assists: 0,
  saves: 0,
  yellow: 0,
  red: 0,
  fouls: 0,
  ownGoals: 0,
  absences: 0,
});

export interface RankedTotals extends AthleteTotals {
  /** The team that they last played for, or else the last one that they missed a match of. */
  teamId: string;
}

/** Only `teamId` depends on the order of `sheets`. */
const addUp = (
  sheets: readonly MatchSheet[],
  earlier?: ReadonlyMap<string, RankedTotals>,
): Map<string, RankedTotals> => {
  const all = new Map<string, RankedTotals>();
  earlier?.forEach((totals, id) => all.set(id, { ...totals }));
  const missedDays = new Set<string>();
  for (const sheet of sheets.filter(
    ({ match }) => match.status === 'finished',
  )) {
    const { match } = sheet;
    const report = readReport(match, sheet.events);
    for (const { athleteId, teamId, present } of readAppearances(
      sheet,
      report,
    )) {
      const totals = all.get(athleteId) ?? { ...noTotals(), teamId };
      all.set(athleteId, totals);
      if (present) {
        totals.played += 1;
      } else {
        const day = `${athleteId} ${match.championshipId} ${kickoffDay(match.kickoff)}`;
        totals.absences += Number(!missedDays.has(day));
        missedDays.add(day);
      }
      if (present || totals.played === 0) {
        totals.teamId = teamId;
      }

      const tally = report.athletes.get(athleteId)?.tally;
      if (tally) {
        totals.saves += tally.save;
        totals.yellow += tally.yellow;
        totals.red += tally.red;
        totals.fouls += tally.foul;
      }
      if (tally && !match.award) {
        totals.scorers += tally.goal;
        totals.assists += tally.assist;
        totals.ownGoals += tally.own_goal;
      }
    }
  }
  return all;
};

/**
 * Each athlete's totals over the finished matches among `sheets`, carrying on from those of
 * `earlier` days. A championship's day gives at most one absence.
 */
export const totalsByAthlete = (
  sheets: Iterable<MatchSheet>,
  earlier?: ReadonlyMap<string, RankedTotals>,
): Map<string, RankedTotals> =>
  addUp(
    [...sheets].sort((a, b) => byKickoff(a.match, b.match)),
    earlier,
  );

export interface Career {
  totals: AthleteTotals;
  /** Latest year first. */
  years: (AthleteTotals & { year: number })[];
}

export const readCareer = (
  athleteId: string,
  sheets: readonly MatchSheet[],
): Career => {
  const totals = noTotals();
  const byYear = groupBy(sheets, ({ match }) => kickoffYear(match.kickoff));
  const years = Object.entries(byYear)
    .flatMap(([year, ofYear]) => {
      const counted = addUp(ofYear).get(athleteId);
      return counted ? [{ year: Number(year), ...counted }] : [];
    })
    .sort((a, b) => b.year - a.year);
  for (const key of Object.keys(totals) as (keyof AthleteTotals)[]) {
    totals[key] = years.reduce((sum, year) => sum + year[key], 0);
  }
  return { totals, years };
};
