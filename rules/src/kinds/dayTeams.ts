import isEqual from 'lodash-es/isEqual.js';
import { LIMITS } from '../limits';
import type { DayPlace } from '../records/types';
import { refuse } from '../refusal';
import { isLater } from '../time';
import { ask } from '../writes/facts';
import { CHAMPIONSHIP_DELETED } from './championships';
import { OF_CHAMPIONSHIP, type Kind } from './kind';

/** Each athlete keeps their latest place. A newer draw does not forget that they came back. */
const mergePlaces = (
  stored: readonly DayPlace[],
  written: readonly DayPlace[],
): DayPlace[] => {
  const places = new Map(stored.map(place => [place.athleteId, place]));
  for (const place of written) {
    const known = places.get(place.athleteId) ?? place;
    const [newer, older] = isLater(place.at, known.at)
      ? [place, known]
      : [known, place];
    places.set(place.athleteId, {
      ...newer,
      backFrom: newer.backFrom ?? older.backFrom,
    });
  }
  return [...places.values()];
};

/** One record a day keeps years of nights small, and a draw whole. A write names only who it moves. */
export const dayTeams: Kind<'dayTeams'> = {
  noun: 'draw',
  key: ['championshipId', 'day'],
  parent: OF_CHAMPIONSHIP,
  replaces: 'fields',
  unmerged: ['places'],
  coorganizerMay: 'edit',
  references: ({ places = [] }) => ({
    athletes: places.map(place => place.athleteId),
    teams: places.map(place => place.teamId),
  }),
  *revise({ write: { places: written = [], updatedAt }, stored, next }) {
    const places = mergePlaces(
      stored?.places ?? [],
      written.map(place => ({
        ...place,
        at: place.at && isLater(updatedAt, place.at) ? place.at : updatedAt,
      })),
    );
    const latest = isLater(updatedAt, next.updatedAt)
      ? updatedAt
      : next.updatedAt;
    return isEqual(places, stored?.places)
      ? next
      : { ...next, places, updatedAt: latest };
  },
  *check({ next }) {
    const championship = yield* ask(facts =>
      facts.find('championships', { id: next.championshipId }),
    );
    if (!championship || championship.deleted) {
      return CHAMPIONSHIP_DELETED;
    }
    return next.places.length > LIMITS.athletesPerDay
      ? refuse(
          'too_many_athletes',
          `A day's teams can name at most ${LIMITS.athletesPerDay} athletes.`,
        )
      : null;
  },
};
