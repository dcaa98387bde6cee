import {
  byKickoff,
  computeStandings,
  isToCheck,
  type Match,
  type MatchSheet,
  type StandingRow,
} from '@league/rules';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { findMatch, matchesOn, shelvesOf, type Shelf } from '../../sync/ledger';
import type { StoreState } from '../createStore';
import { selectAdjustments } from './adjustments';
import {
  selectChampionship,
  selectChampionships,
  selectChampionshipTeams,
  type ByIdSelector,
} from './setUp';

// Work on matches is remembered by their shelf, which only a change to one of them replaces. So a
// goal costs nothing for other championships and years.

const inOrder = weakMapMemoize((shelf: Shelf): Match[] =>
  [...shelf.values()].sort(byKickoff),
);

const inProgress = weakMapMemoize((shelf: Shelf): Match[] =>
  [...shelf.values()].filter(match => match.status === 'in_progress'),
);

const toCheck = weakMapMemoize((shelf: Shelf): Match[] =>
  [...shelf.values()].filter(isToCheck),
);

const withToken = weakMapMemoize((shelf: Shelf, token: unknown): Match[] =>
  [...shelf.values()].filter(match => match.shareToken === token),
);

const merged = weakMapMemoize((...shelves: Shelf[]): Match[] =>
  matchesOn(shelves),
);

const mergedInOrder = weakMapMemoize((...shelves: Shelf[]): Match[] =>
  shelves.flatMap(shelf => inOrder(shelf)),
);

const sameList = weakMapMemoize((...matches: Match[]): Match[] => matches);

const selectShelves: ByIdSelector<Shelf[]> = (state, id) =>
  id && selectChampionship(state, id)
    ? shelvesOf(state.replica.ledger, id)
    : [];

/** A championship's matches by kickoff, cancelled ones included. */
export const selectMatches: ByIdSelector<Match[]> = (state, championshipId) =>
  mergedInOrder(...selectShelves(state, championshipId));

/** In no order. It grows with the years and changes with every goal. */
export const selectGroupMatches: ByIdSelector<Match[]> = (state, groupId) =>
  merged(
    ...selectChampionships(state, groupId).flatMap(({ id }) =>
      selectShelves(state, id),
    ),
  );

export const selectMatch: ByIdSelector<Match | undefined> = (state, id) => {
  const match = findMatch(state.replica.ledger, id ?? '');
  return selectChampionship(state, match?.championshipId) && match;
};

/** What `pick` takes from each shelf, by kickoff. */
export const selectPicked = (
  state: StoreState,
  pick: (shelf: Shelf) => Match | Match[],
): Match[] =>
  sameList(
    ...[...state.replica.ledger.matches.values()]
      .flatMap(shelf => pick(shelf))
      .filter(match => selectChampionship(state, match.championshipId))
      .sort(byKickoff),
  );

export const selectMatchByToken: ByIdSelector<Match | undefined> = (
  state,
  token,
) => selectPicked(state, shelf => withToken(shelf, token))[0];

export const selectMatchesInProgress = (state: StoreState): Match[] =>
  selectPicked(state, inProgress);

export const selectMatchesToCheck = (state: StoreState): Match[] =>
  selectPicked(state, toCheck);

export const selectStandings: ByIdSelector<StandingRow[]> = createSelector(
  [
    selectChampionship,
    selectChampionshipTeams,
    selectMatches,
    selectAdjustments,
  ],
  (championship, teams, matches, adjustments) =>
    championship
      ? computeStandings(teams, matches, championship, adjustments)
      : [],
);

/** Undefined unless the match is open (`useMatchSheet`) or has pending writes. */
export const selectSheet: ByIdSelector<MatchSheet | undefined> = createSelector(
  [
    selectMatch,
    (state: StoreState, id: string | null | undefined) =>
      state.replica.ledger.sheets.get(id ?? ''),
  ],
  (match, rows) => match && rows && { match, ...rows },
);
