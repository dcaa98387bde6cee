import { awardedScore, type Award } from '../match/award';
import type { Score, Sides } from '../match/report';
import { sortByName, type Named } from '../names';
import type { Championship, Match } from '../records/types';

/** What each of a championship's `tiebreak` settings compares after points, before the names. */
export const TIEBREAK_ORDERS = {
  wins: ['won', 'goalDifference', 'goalsFor', 'headToHead'],
  goal_difference: ['goalDifference', 'goalsFor', 'headToHead'],
  head_to_head: ['headToHead', 'goalDifference', 'goalsFor'],
} as const satisfies Record<Championship['tiebreak'], unknown>;

type Step = (typeof TIEBREAK_ORDERS.wins)[number];
export type Tiebreak = Step | 'name';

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
  /** Adjustments included. */
  points: number;
  /** What puts this team above the next one, when they are level on points. */
  aheadOn: Tiebreak | null;
}

export type Result = Sides &
  Score &
  Pick<Match, 'status'> & { award?: Award | null };

export type TableRules = Pick<Championship, 'ptsWin' | 'ptsDraw' | 'ptsLoss'> &
  Partial<Pick<Championship, 'tiebreak'>>;

export interface PointsChange {
  teamId: string;
  points: number;
}

const emptyRow = (teamId: string): StandingRow => ({
  position: 0,
  teamId,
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

/** A row for each team, from the finished matches among `results` between two of them. */
const tabulate = (
  teamIds: readonly string[],
  results: readonly Result[],
  rules: TableRules,
): Map<string, StandingRow> => {
  const rows = new Map<string, StandingRow>();
  teamIds.forEach(id => rows.set(id, emptyRow(id)));
  results.forEach(result => {
    const home = rows.get(result.homeTeamId);
    const away = home && rows.get(result.awayTeamId);
    if (!away || result.status !== 'finished') {
      return;
    }
    const { award } = result;
    const { homeGoals, awayGoals } = award ? awardedScore(award) : result;
    home.goalsFor += homeGoals;
    home.goalsAgainst += awayGoals;
    away.goalsFor += awayGoals;
    away.goalsAgainst += homeGoals;
    if (award) {
      home[award.to === 'home' ? 'won' : 'lost'] += 1;
      away[award.to === 'away' ? 'won' : 'lost'] += 1;
    } else if (homeGoals === awayGoals) {
      home.drawn += 1;
      away.drawn += 1;
    } else {
      (homeGoals > awayGoals ? home : away).won += 1;
      (homeGoals > awayGoals ? away : home).lost += 1;
    }
  });
  rows.forEach(row => {
    row.played = row.won + row.drawn + row.lost;
    row.goalDifference = row.goalsFor - row.goalsAgainst;
    row.points =
      row.won * rules.ptsWin +
      row.drawn * rules.ptsDraw +
      row.lost * rules.ptsLoss;
  });
  return rows;
};

/** Best first, in runs of rows with the same figure. */
const runsBy = (
  rows: readonly StandingRow[],
  figureOf: (row: StandingRow) => number,
): StandingRow[][] => {
  const runs: StandingRow[][] = [];
  let run: StandingRow[] = [];
  [...rows]
    .sort((a, b) => figureOf(b) - figureOf(a))
    .forEach(row => {
      if (!run[0] || figureOf(run[0]) !== figureOf(row)) {
        run = [];
        runs.push(run);
      }
      run.push(row);
    });
  return runs;
};

/** Points, then the championship's tiebreaks, each among the teams still level, then name. */
export const computeStandings = (
  teams: readonly Named[],
  results: readonly Result[],
  rules: TableRules,
  adjustments: readonly PointsChange[] = [],
): StandingRow[] => {
  const rows = tabulate(
    teams.map(team => team.id),
    results,
    rules,
  );
  for (const { teamId, points } of adjustments) {
    const row = rows.get(teamId);
    if (row) {
      row.points += points;
    }
  }

  const headToHead = (level: StandingRow[]): StandingRow[][] => {
    const miniTable = tabulate(
      level.map(row => row.teamId),
      results,
      rules,
    );
    return runsBy(level, row => miniTable.get(row.teamId)?.points ?? 0);
  };
  const byName = (level: StandingRow[]): StandingRow[][] =>
    sortByName(
      teams.filter(team => level.some(row => row.teamId === team.id)),
    ).map(team => level.filter(row => row.teamId === team.id));

  const steps = TIEBREAK_ORDERS[rules.tiebreak ?? 'wins'];
  const table: StandingRow[] = [];
  const place = (level: StandingRow[], depth: number): void => {
    const row = level[0];
    if (row && level.length === 1) {
      row.position = table.push(row);
      return;
    }
    const step = steps[depth] ?? 'name';
    const runs =
      step === 'name' || step === 'headToHead'
        ? { name: byName, headToHead }[step](level)
        : runsBy(level, each => each[step]);
    runs.forEach((run, index) => {
      const above = table[table.length - 1];
      if (above && index > 0) {
        above.aheadOn = step;
      }
      place(run, depth + 1);
    });
  };
  runsBy([...rows.values()], row => row.points).forEach(run => place(run, 0));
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
  rules: TableRules,
  match: Result & Pick<Match, 'id'>,
  adjustments: readonly PointsChange[] = [],
): ProjectedRow[] => {
  const others = results.filter(result => result.id !== match.id);
  const before = new Map(
    computeStandings(teams, others, rules, adjustments).map(row => [
      row.teamId,
      row.position,
    ]),
  );
  return computeStandings(
    teams,
    [...others, { ...match, status: 'finished' }],
    rules,
    adjustments,
  ).map(row => ({
    ...row,
    moved: (before.get(row.teamId) ?? row.position) - row.position,
  }));
};
