import {
  currentMarks,
  isDefaultMark,
  isPinned,
  type Marked,
  type Place,
} from '../match/lineUp';
import { readReport, sideOf } from '../match/report';
import type {
  Athlete,
  DayPlace,
  DayTeams,
  Match,
  MatchSheet,
  Team,
} from '../records/types';
import { byKickoff, kickoffDay } from '../time';
import { ask, type Deciding } from '../writes/facts';

/** Who plays for whom on one day of a championship. Both are by athlete id. */
export interface MatchDay {
  places: ReadonlyMap<string, DayPlace>;
  /** Those whom an absence leaves out, with the match in which it was marked. */
  absences: ReadonlyMap<string, string>;
}

type Rostered = Pick<Athlete, 'id' | 'teamId' | 'archived' | 'deleted'>;

/**
 * `games` are the day's so far, in order. An absence lasts until someone puts the athlete back,
 * in the day's teams or in a later game.
 */
export const readMatchDay = (
  teams: DayTeams | undefined,
  games: readonly MatchSheet[],
): MatchDay => {
  const places = new Map(teams?.places.map(place => [place.athleteId, place]));
  const absences = new Map<string, string>();
  for (const sheet of games.filter(
    ({ match }) => match.status !== 'cancelled',
  )) {
    const marks = currentMarks(sheet).filter(
      mark => !mark.deleted && !isDefaultMark(mark),
    );
    for (const { athleteId, matchId, present } of marks) {
      const isBack =
        present ||
        places.get(athleteId)?.backFrom === matchId ||
        readReport(sheet.match, sheet.events).athletes.has(athleteId);
      if (isBack) {
        absences.delete(athleteId);
      } else {
        absences.set(athleteId, matchId);
      }
    }
  }
  return { places, absences };
};

/** The day as it stands for this match. */
export function* askMatchDay(match: Match): Deciding<MatchDay> {
  const { championshipId } = match;
  const day = kickoffDay(match.kickoff);
  const teams = yield* ask(facts =>
    facts.find('dayTeams', { championshipId, day }),
  );
  const matches = yield* ask(facts => facts.matchesOf(championshipId, day));
  const earlier = matches.filter(
    other =>
      kickoffDay(other.kickoff) === day &&
      byKickoff(other, match) < 0 &&
      // Without the day's teams, only a team's own games can hold its athletes.
      (teams ||
        sideOf(other, match.homeTeamId) ||
        sideOf(other, match.awayTeamId)),
  );
  const games: MatchSheet[] = [];
  for (const other of earlier.sort(byKickoff)) {
    games.push({
      match: other,
      ...(yield* ask(facts => facts.rowsInView(other.id))),
    });
  }
  return readMatchDay(teams, games);
}

/** The day's teams overrule the registered one. */
export const teamOnDay = (
  athlete: Pick<Athlete, 'id' | 'teamId'>,
  { places }: Pick<MatchDay, 'places'>,
): string | null => {
  const place = places.get(athlete.id);
  return place?.out ? null : (place ?? athlete).teamId;
};

/** Who is in the match unless a mark says otherwise. Once a line-up is pinned, a new draw adds nobody. */
export const defaultPlaces = (
  sheet: Marked,
  athletes: readonly Rostered[],
  day: MatchDay,
): Place[] => {
  const takesDraw = !isPinned(sheet);
  return athletes.flatMap(athlete => {
    const { id, archived, deleted } = athlete;
    const teamId = teamOnDay(athlete, day);
    const plays =
      !archived &&
      !deleted &&
      !day.absences.has(id) &&
      (takesDraw || !day.places.has(id));
    return plays && teamId && sideOf(sheet.match, teamId)
      ? [{ athleteId: id, teamId }]
      : [];
  });
};

/** The line-up that starting or finishing the match pins. */
export function* startingPlaces(sheet: MatchSheet): Deciding<Place[]> {
  const { match } = sheet;
  return defaultPlaces(
    sheet,
    yield* ask(facts => facts.inGroup('athletes', match.groupId)),
    yield* askMatchDay(match),
  );
}

/** The teams that can take the field: on a day with teams, those that were given an athlete. */
export const teamsOnDay = (
  teams: readonly Pick<Team, 'id' | 'archived'>[],
  athletes: readonly Rostered[],
  day: MatchDay,
): string[] => {
  const manned = new Set(athletes.map(athlete => teamOnDay(athlete, day)));
  return teams
    .filter(
      ({ id, archived }) =>
        !archived && (day.places.size === 0 || manned.has(id)),
    )
    .map(({ id }) => id);
};
