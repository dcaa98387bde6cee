import type { Score, Sides } from '../match/report';
import { sortByName, type Named } from '../names';
import type { Championship, Match } from '../records/types';

export type Tiebreak =
  'won' | 'goalDifference' | 'goalsFor' | 'headToHead' | 'name';

export interface StandingRow {
  position: number;
  teamId: string;
  played: number;
  won: number;
  drawn: number;
  lost: number;
  goalsFor: number;
  goalsAgainst: number;
  goalDifference: number;
  points: number;
  /** What puts this team above the next one, when they are level on points. */
  aheadOn: Tiebreak | null;
}

export type Result = Sides & Score & Pick<Match, 'status'>;
export type PointsScheme = Pick<Championship, 'ptsWin' | 'ptsDraw' | 'ptsLoss'>;

/** Unordered rows from the finished matches between `teams`. */
const tabulate = (
  teams: readonly Named[],
  results: readonly Result[],
  scheme: PointsScheme,
): StandingRow[] => {
  const rows = new Map<string, StandingRow>();
  for (const { id } of teams) {
    rows.set(id, {
      position: 0,
      teamId: id,
      played: 0,
      won: 0,
      drawn: 0,
      lost: 0,
      goalsFor: 0,
      goalsAgainst: 0,
      goalDifference: 0,
      points: 0,
      aheadOn: null,
    });
  }
  results.forEach(
    ({ status, homeTeamId, awayTeamId, homeGoals, awayGoals }) => {
      const home = rows.get(homeTeamId);
      const away = home && rows.get(awayTeamId);
      if (!away || status !== 'finished') {
        return;
      }
      home.goalsFor += homeGoals;
      home.goalsAgainst += awayGoals;
      away.goalsFor += awayGoals;
      away.goalsAgainst += homeGoals;
      if (homeGoals === awayGoals) {
        home.drawn += 1;
        away.drawn += 1;
      } else {
        (homeGoals > awayGoals ? home : away).won += 1;
        (homeGoals > awayGoals ? away : home).lost += 1;
      }
    },
  );
  for (const row of rows.values()) {
    row.played = row.won + row.drawn + row.lost;
    row.goalDifference = row.goalsFor - row.goalsAgainst;
    row.points =
      row.won * scheme.ptsWin +
      row.drawn * scheme.ptsDraw +
      row.lost * scheme.ptsLoss;
  }
  return [...rows.values()];
};

const CRITERIA = ['points', 'won', 'goalDifference', 'goalsFor'] as const;

const firstDifference = (
  a: StandingRow,
  b: StandingRow,
): (typeof CRITERIA)[number] | undefined =>
  CRITERIA.find(criterion => a[criterion] !== b[criterion]);

const byRecord = (a: StandingRow, b: StandingRow): number => {
  const criterion = firstDifference(a, b);
  return criterion ? b[criterion] - a[criterion] : 0;
};

/** Runs of rows that are level on every criterion before head-to-head. */
const levelRuns = (sorted: readonly StandingRow[]): StandingRow[][] => {
  const runs: StandingRow[][] = [];
  sorted.forEach((row, index) => {
    const above = sorted[index - 1];
    if (above && !firstDifference(above, row)) {
      runs[runs.length - 1]?.push(row);
    } else {
      runs.push([row]);
    }
  });
  return runs;
};

/** Points, wins, goal difference, goals for, a mini-table of the teams still level, then name. */
export const computeStandings = (
  teams: readonly Named[],
  results: readonly Result[],
  scheme: PointsScheme,
): StandingRow[] => {
  const headToHead = new Map<string, number>();

  const breakTie = (run: StandingRow[]): StandingRow[] => {
    const level = sortByName(
      teams.filter(team => run.some(row => row.teamId === team.id)),
    );
    return tabulate(level, results, scheme)
      .sort((a, b) => b.points - a.points)
      .flatMap(({ teamId, points }) => {
        headToHead.set(teamId, points);
        return run.filter(row => row.teamId === teamId);
      });
  };

  const table = levelRuns(
    tabulate(teams, results, scheme).sort(byRecord),
  ).flatMap(run => (run.length > 1 ? breakTie(run) : run));

  table.forEach((row, index) => {
    const below = table[index + 1];
    row.position = index + 1;
    if (below) {
      const criterion =
        firstDifference(row, below) ??
        (headToHead.get(row.teamId) === headToHead.get(below.teamId)
          ? 'name'
          : 'headToHead');
      row.aheadOn = criterion === 'points' ? null : criterion;
    }
  });
  return table;
};

export interface ProjectedRow extends StandingRow {
  /** Places gained by this match's result; negative when lost. */
  moved: number;
}

/** The table as it would stand if `match` ended now, against the table without it. */
export const projectStandings = (
  teams: readonly Named[],
  results: readonly (Result & Pick<Match, 'id'>)[],
  scheme: PointsScheme,
  match: Sides & Score & Pick<Match, 'id'>,
): ProjectedRow[] => {
  const others = results.filter(result => result.id !== match.id);
  const before = new Map(
    computeStandings(teams, others, scheme).map(row => [
      row.teamId,
      row.position,
    ]),
  );
  return computeStandings(
    teams,
    [...others, { ...match, status: 'finished' }],
    scheme,
  ).map(row => ({
    ...row,
    moved: (before.get(row.teamId) ?? row.position) - row.position,
  }));
};
