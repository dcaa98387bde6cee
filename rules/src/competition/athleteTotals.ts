import { readLineUp } from '../match/lineUp';
import { readReport } from '../match/report';
import type { MatchSheet } from '../records/types';
import { kickoffYear } from '../time';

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

/** Each athlete's totals over the finished matches among `sheets`. */
export const totalsByAthlete = (
  sheets: Iterable<MatchSheet>,
): Map<string, AthleteTotals> => {
  const all = new Map<string, AthleteTotals>();
  for (const sheet of sheets) {
    if (sheet.match.status !== 'finished') {
      continue;
    }
    const report = readReport(sheet.match, sheet.events);
    for (const { athleteId, present } of readLineUp(
      sheet,
      [],
      report,
    ).values()) {
      const totals = all.get(athleteId) ?? noTotals();
      all.set(athleteId, totals);
      totals[present ? 'played' : 'absences'] += 1;
      const tally = report.athletes.get(athleteId)?.tally;
      if (tally) {
        totals.scorers += tally.goal;
        totals.assists += tally.assist;
        totals.saves += tally.save;
        totals.yellow += tally.yellow;
        totals.red += tally.red;
        totals.fouls += tally.foul;
        totals.ownGoals += tally.own_goal;
      }
    }
  }
  return all;
};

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
  const years = [
    ...new Set(sheets.map(({ match }) => kickoffYear(match.kickoff))),
  ]
    .sort((a, b) => b - a)
    .flatMap(year => {
      const ofYear = sheets.filter(
        ({ match }) => kickoffYear(match.kickoff) === year,
      );
      const counted = totalsByAthlete(ofYear).get(athleteId);
      return counted ? [{ year, ...counted }] : [];
    });
  for (const key of Object.keys(totals) as (keyof AthleteTotals)[]) {
    totals[key] = years.reduce((sum, year) => sum + year[key], 0);
  }
  return { totals, years };
};
