import partition from 'lodash-es/partition.js';
import sortBy from 'lodash-es/sortBy.js';
import { sideOf, type Sides } from '../match/report';
import { isReopened } from '../match/status';
import type { Format, Match } from '../records/types';
import { byKickoff, kickoffDay } from '../time';

/** A match that exists already, or else a pairing for a new one. */
export type NextGame = Match | Sides;

export interface NextGames {
  /** One game, or one for each side that could stay on after a draw. */
  proposed: NextGame[];
  /** The day's other fixtures, then the other pairings from the most rested. */
  others: NextGame[];
}

interface Day {
  format: Format;
  /** The teams that can play. Of two that have waited equally long, the first goes on. */
  teamIds: readonly string[];
  /** The championship's matches, by kickoff. */
  matches: readonly Match[];
}

const hasStarted = ({ status }: Match): boolean =>
  status === 'in_progress' || status === 'finished';

const isSamePair = (a: Sides, b: Sides): boolean =>
  Boolean(sideOf(a, b.homeTeamId) && sideOf(a, b.awayTeamId));

const longestWaitFirst = (
  teamIds: readonly string[],
  played: readonly Match[],
): string[] =>
  sortBy(teamIds, teamId =>
    played.map(match => sideOf(match, teamId) !== null).lastIndexOf(true),
  );

const everyPairing = (queue: readonly string[]): Sides[] =>
  queue.flatMap((awayTeamId, place) =>
    queue.slice(0, place).map(homeTeamId => ({ homeTeamId, awayTeamId })),
  );

const winnerStaysOn = (last: Match, queue: readonly string[]): Sides[] => {
  const { homeTeamId, awayTeamId, homeGoals, awayGoals } = last;
  const challenger = queue.find(teamId => !sideOf(last, teamId));
  if (!challenger) {
    return [{ homeTeamId, awayTeamId }];
  }
  const staying = [
    ...(homeGoals >= awayGoals ? [homeTeamId] : []),
    ...(awayGoals >= homeGoals ? [awayTeamId] : []),
  ].filter(teamId => queue.includes(teamId));
  return staying.length > 0
    ? staying.map(teamId => ({ homeTeamId: teamId, awayTeamId: challenger }))
    : everyPairing(queue).slice(0, 1);
};

/** What can follow a finished match on its own day. */
export const nextGames = (
  last: Match,
  { format, teamIds, matches }: Day,
): NextGames => {
  const day = matches.filter(
    ({ kickoff }) => kickoffDay(kickoff) === kickoffDay(last.kickoff),
  );
  const later = day.slice(day.findIndex(({ id }) => id === last.id) + 1);
  // Another member was quicker: theirs is the next game.
  const running = later.find(
    match => match.status === 'in_progress' && !isReopened(match),
  );
  const fixtures = partition(
    day.filter(({ status }) => status === 'scheduled'),
    match => later.includes(match),
  ).flat();
  const waiting = running ? [running, ...fixtures] : fixtures;
  if (format !== 'league' || later.some(hasStarted)) {
    return { proposed: waiting.slice(0, 1), others: waiting.slice(1) };
  }

  const queue = longestWaitFirst(teamIds, day.filter(hasStarted));
  const proposed =
    waiting.length > 0 ? waiting.slice(0, 1) : winnerStaysOn(last, queue);
  const named = [...proposed, ...waiting];
  const pairings = everyPairing(queue).filter(
    pairing => !named.some(game => isSamePair(game, pairing)),
  );
  return { proposed, others: [...waiting.slice(1), ...pairings] };
};

/** The first match after this one that is still to be played. `matches` are by kickoff. */
export const nextUnplayed = (
  match: Match,
  matches: readonly Match[],
): Match | undefined =>
  matches.find(
    other => other.status === 'scheduled' && byKickoff(other, match) > 0,
  );

/**
 * The kickoff of a game that starts now, on the clock of the one before it. It never leaves that
 * game's day, so that a night which runs past midnight keeps its teams and its table.
 */
export const nextKickoff = (previous: string, now: number): string => {
  const offset = previous.endsWith('Z') ? 'Z' : previous.slice(-6);
  const onTheClock = now - Date.parse(`1970-01-01T00:00:00${offset}`);
  const kickoff = `${new Date(onTheClock).toISOString().slice(0, 16)}:00${offset}`;
  return kickoffDay(kickoff) === kickoffDay(previous) && kickoff > previous
    ? kickoff
    : previous;
};
