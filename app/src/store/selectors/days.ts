import {
  byKickoff,
  computeStandings,
  kickoffDay,
  type Match,
  type StandingRow,
} from '@league/rules';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shelfFor, type Shelf } from '../../sync/ledger';
import type { StoreState } from '../createStore';
import { selectPicked } from './matches';
import { selectChampionship, selectChampionshipTeams, type Id } from './setUp';

type ByDaySelector<T> = (
  state: StoreState,
  championshipId: Id,
  day: string,
) => T;

const onDay = weakMapMemoize((shelf: Shelf, day: string): Match[] =>
  [...shelf.values()]
    .filter(match => kickoffDay(match.kickoff) === day)
    .sort(byKickoff),
);

export const selectDayMatches: ByDaySelector<Match[]> = (state, id, day) =>
  onDay(
    shelfFor(
      state.replica.ledger,
      selectChampionship(state, id)?.id ?? '',
      day,
    ),
    day,
  );

/** Only that day's matches, among the teams that have one. */
export const selectDayStandings: ByDaySelector<StandingRow[]> = createSelector(
  [selectChampionship, selectChampionshipTeams, selectDayMatches],
  (championship, teams, matches) => {
    const playing = new Set(
      matches
        .filter(match => match.status !== 'cancelled')
        .flatMap(match => [match.homeTeamId, match.awayTeamId]),
    );
    return championship
      ? computeStandings(
          teams.filter(team => playing.has(team.id)),
          matches,
          championship,
        )
      : [];
  },
);

/** Each championship's first match of that day that has not started. */
export const selectNextMatches = (state: StoreState, day: string): Match[] =>
  selectPicked(
    state,
    shelf =>
      onDay(shelf, day).find(match => match.status === 'scheduled') ?? [],
  );
