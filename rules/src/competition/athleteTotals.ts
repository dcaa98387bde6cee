import { readReport } from '../match/report';
import type { Match, MatchSheet } from '../records/types';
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

/** Each athlete's totals over the finished matches among `sheets`. A championship's day gives at most one absence. */
export const totalsByAthlete = (
  sheets: Iterable<MatchSheet>,
): Map<string, RankedTotals> => {
  const all = new Map<string, RankedTotals>();
  const latest = new Map<string, { present: boolean; match: Match }>();
  const missedDays = new Set<string>();
  for (const sheet of sheets) {
    const { match } = sheet;
    if (match.status !== 'finished') {
      continue;
    }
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

      const last = latest.get(athleteId);
      if (
        !last ||
        (Number(present) - Number(last.present) ||
          byKickoff(match, last.match)) > 0
      ) {
        latest.set(athleteId, { present, match });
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
