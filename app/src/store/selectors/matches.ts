import {
  byKickoff,
  computeStandings,
  isToCheck,
  type Match,
  type MatchSheet,
  type StandingRow,
} from '@league/rules';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { findMatch, type ById } from '../../sync/ledger';
import type { StoreState } from '../createStore';
import { selectAdjustments } from './adjustments';
import {
  selectChampionship,
  selectChampionships,
  selectChampionshipTeams,
  type ByIdSelector,
} from './setUp';

// Work on a championship's matches is remembered by their map, which only a change to one of them
// replaces. So a goal costs nothing for the other seasons.

export type Season = ById<Match>;

const NO_MATCHES: Season = new Map();

const inOrder = weakMapMemoize((season: Season): Match[] =>
  [...season.values()].sort(byKickoff),
);

const inProgress = weakMapMemoize((season: Season): Match[] =>
  [...season.values()].filter(match => match.status === 'in_progress'),
);

const toCheck = weakMapMemoize((season: Season): Match[] =>
  [...season.values()].filter(isToCheck),
);

const merged = weakMapMemoize((...seasons: Season[]): Match[] =>
  seasons.flatMap(season => [...season.values()]),
);

export const sameList = weakMapMemoize(
  (...matches: Match[]): Match[] => matches,
);

export const seasonOf: ByIdSelector<Season> = (state, championshipId) =>
  (selectChampionship(state, championshipId) &&
    state.replica.ledger.matches.get(championshipId ?? '')) ??
  NO_MATCHES;

export const allSeasons = (state: StoreState): Season[] =>
  [...state.replica.ledger.matches.keys()].map(id => seasonOf(state, id));

/** A championship's matches by kickoff, cancelled ones included. */
export const selectMatches: ByIdSelector<Match[]> = (state, championshipId) =>
  inOrder(seasonOf(state, championshipId));

/** In no order. It grows with the years and changes with every goal. */
export const selectGroupMatches: ByIdSelector<Match[]> = (state, groupId) =>
  merged(
    ...selectChampionships(state, groupId).map(({ id }) => seasonOf(state, id)),
  );

export const selectMatch: ByIdSelector<Match | undefined> = (state, id) => {
  const match = findMatch(state.replica.ledger, id ?? '');
  return selectChampionship(state, match?.championshipId) && match;
};

const withToken = weakMapMemoize(
  (season: Season, token: unknown): Match | undefined =>
    [...season.values()].find(match => match.shareToken === token),
);

export const selectMatchByToken: ByIdSelector<Match | undefined> = (
  state,
  token,
) =>
  allSeasons(state)
    .map(season => withToken(season, token))
    .find(match => match);

const inAllSeasons =
  (pick: (season: Season) => Match[]) =>
  (state: StoreState): Match[] =>
    sameList(
      ...allSeasons(state)
        .flatMap(season => pick(season))
        .sort(byKickoff),
    );

export const selectMatchesInProgress = inAllSeasons(inProgress);
export const selectMatchesToCheck = inAllSeasons(toCheck);

export const selectStandings: ByIdSelector<StandingRow[]> = createSelector(
  [selectChampionship, selectChampionshipTeams, seasonOf, selectAdjustments],
  (championship, teams, season, adjustments) =>
    championship
      ? computeStandings(teams, [...season.values()], championship, adjustments)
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
