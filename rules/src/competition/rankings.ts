import { LIMITS } from '../limits';
import { sortByName, type Named } from '../names';
import type { Match } from '../records/types';
import { kickoffYear } from '../time';
import type { AthleteTotals, RankingCategory } from './athleteTotals';

/** One championship, or every championship of the group in one calendar year. */
export type RankingScope = { championshipId: string } | { year: number };

export interface RankingRow {
  rank: number;
  athleteId: string;
  count: number;
}

/** Whether a match of the group counts in a ranking. */
export const countsInScope = (
  match: Pick<Match, 'championshipId' | 'kickoff' | 'status'>,
  scope: RankingScope,
): boolean =>
  match.status === 'finished' &&
  ('year' in scope
    ? kickoffYear(match.kickoff) === scope.year
    : match.championshipId === scope.championshipId);

/** Ranks go 1, 2, 2, 4. Athletes with zero are hidden, and all tied with the 50th are shown. */
export const rankAthletes = (
  category: RankingCategory,
  totals: ReadonlyMap<string, AthleteTotals>,
  athletes: readonly Named[],
): RankingRow[] => {
  const countOf = ({ id }: Named): number => totals.get(id)?.[category] ?? 0;
  const rows = sortByName(athletes.filter(countOf))
    .map(athlete => ({
      rank: 0,
      athleteId: athlete.id,
      count: countOf(athlete),
    }))
    .sort((a, b) => b.count - a.count);
  rows.forEach((row, index) => {
    const above = rows[index - 1];
    row.rank = above?.count === row.count ? above.rank : index + 1;
  });
  return rows.filter(row => row.rank <= LIMITS.rankingRows);
};
