import { kickoffDay, type Match } from '@league/rules';
import groupBy from 'lodash-es/groupBy.js';
import partition from 'lodash-es/partition.js';

type Section = 'fixtures' | 'results';

export type MatchLine = { key: string } & (
  | { kind: 'title'; section: Section }
  | { kind: 'day'; day: string }
  | { kind: 'match'; match: Match; showsVenue: boolean }
  | { kind: 'showAll'; count: number }
);

type Day = [day: string, matches: Match[]];

const byDay = (matches: readonly Match[]): Day[] =>
  Object.entries(groupBy(matches, match => kickoffDay(match.kickoff)));

/** Whole days, up to the one on which a team plays again: a round can span a weekend. */
const firstRound = (days: readonly Day[]): Day[] => {
  const playing = new Set<string>();
  const round: Day[] = [];
  for (const day of days) {
    const teamIds = day[1].flatMap(match => [
      match.homeTeamId,
      match.awayTeamId,
    ]);
    if (teamIds.some(teamId => playing.has(teamId))) {
      break;
    }
    teamIds.forEach(teamId => playing.add(teamId));
    round.push(day);
  }
  return round;
};

const sectionLines = (section: Section, days: readonly Day[]): MatchLine[] => {
  const lines = days.flatMap(([day, matches]): MatchLine[] => {
    const showsVenue = new Set(matches.map(match => match.venue)).size > 1;
    return [
      { key: section + day, kind: 'day', day },
      ...matches.map((match): MatchLine => ({
        key: match.id,
        kind: 'match',
        match,
        showsVenue,
      })),
    ];
  });
  return lines.length > 0
    ? [{ key: section, kind: 'title', section }, ...lines]
    : [];
};

interface Listing {
  today: string;
  showsAll: boolean;
  /** The ids of matches that must not be folded away. */
  flagged: ReadonlySet<string>;
}

/**
 * Days of fixtures run forwards, and days of results backwards from the latest. So that results
 * stay in reach, fixtures fold down to the next round, and an overdue one if there is any.
 */
export const matchLines = (
  inOrder: readonly Match[],
  { today, showsAll, flagged }: Listing,
): MatchLine[] => {
  const [fixtures, results] = partition(
    inOrder,
    ({ status }) => status === 'scheduled' || status === 'in_progress',
  );
  const days = byDay(fixtures);
  const [overdue, coming] = partition(days, ([day]) => day < today);
  const next = new Set([...firstRound(overdue), ...firstRound(coming)]);
  const shown = days.filter(
    day =>
      showsAll ||
      results.length === 0 ||
      next.has(day) ||
      day[1].some(
        match => match.status === 'in_progress' || flagged.has(match.id),
      ),
  );
  const showAll: MatchLine[] =
    shown.length < days.length
      ? [{ key: 'showAll', kind: 'showAll', count: fixtures.length }]
      : [];
  return [
    ...sectionLines('fixtures', shown),
    ...showAll,
    ...sectionLines('results', byDay(results).reverse()),
  ];
};
