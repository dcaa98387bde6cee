import {
  teamOnDay,
  type Athlete,
  type MatchDay,
  type Team,
  type Written,
} from '@league/rules';
import sortBy from 'lodash-es/sortBy.js';
import type { NamedAthlete } from '../../PasteList/listWrites';

/** A team's id, null for Out, or undefined for someone who plays and has no team yet. */
export type Choice = string | null | undefined;
export type Choices = ReadonlyMap<string, Choice>;

/** What the screen starts from. */
export interface Day extends MatchDay {
  teams: readonly Team[];
  athletes: readonly Athlete[];
  /** The latest earlier day that has teams. */
  lastDate: string | undefined;
  last: MatchDay;
}

const ifPlaying = (day: Day, teamId: string | null): string | null =>
  day.teams.find(({ id }) => id === teamId)?.id ?? null;

const savedChoice = (day: Day, athlete: Athlete): Choice => {
  const { id, teamId } = athlete;
  const place = day.places.get(id);
  if (day.absences.has(id) || place?.out) {
    return null;
  }
  // Until the day has teams everyone is in, but for the squads of other championships.
  const isExpected =
    day.places.size === 0 && (!teamId || day.last.places.get(id)?.teamId);
  return (
    ifPlaying(day, teamOnDay(athlete, day)) ??
    (place || isExpected ? undefined : null)
  );
};

export const currentChoices = (day: Day, changes: Choices): Choices =>
  new Map(
    day.athletes.map(athlete => [
      athlete.id,
      changes.has(athlete.id)
        ? changes.get(athlete.id)
        : savedChoice(day, athlete),
    ]),
  );

/** Whoever was marked absent today stays out. */
export const lastDaysChoices = (day: Day): Choices =>
  new Map(
    day.athletes
      .filter(({ id }) => !day.absences.has(id))
      .map(athlete => [
        athlete.id,
        ifPlaying(day, teamOnDay(athlete, day.last)),
      ]),
  );

/** A day's first list says who came. A later one only adds to them. */
export const listedChoices = (
  day: Day,
  changes: Choices,
  named: readonly NamedAthlete[],
): Choices => {
  const current = currentChoices(day, changes);
  const unnamed = day.athletes.filter(
    ({ id }) =>
      day.places.size === 0 && !changes.has(id) && current.get(id) !== null,
  );
  return new Map<string, Choice>([
    ...unnamed.map(({ id }) => [id, null] as const),
    ...named.map(
      ({ athleteId, teamId }) =>
        [
          athleteId,
          ifPlaying(day, teamId) ?? current.get(athleteId) ?? undefined,
        ] as const,
    ),
  ]);
};

/** Those still to be placed, then team by team, then those who are out. */
export const inTeamOrder = (day: Day, changes: Choices): Athlete[] => {
  const choices = currentChoices(day, changes);
  const order = [undefined, ...day.teams.map(({ id }) => id), null];
  return sortBy(day.athletes, ({ id }) => order.indexOf(choices.get(id)));
};

/** Only what was changed is written, so that another member's changes stand. */
export const changedPlaces = (
  day: Day,
  changes: Choices,
): Written<'dayTeams'>['places'] =>
  [...changes].map(([athleteId, choice]) => ({
    athleteId,
    teamId: choice ?? null,
    out: choice === null,
    backFrom: choice === null ? null : (day.absences.get(athleteId) ?? null),
    at: null,
  }));
