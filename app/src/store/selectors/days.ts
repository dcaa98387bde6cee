import {
  byKickoff,
  computeStandings,
  kickoffDay,
  type Match,
  type StandingRow,
} from '@league/rules';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { StoreState } from '../createStore';
import { allSeasons, sameList, seasonOf, type Season } from './matches';
import { selectChampionship, selectChampionshipTeams, type Id } from './setUp';

type ByDaySelector<T> = (
  state: StoreState,
  championshipId: Id,
  day: string,
) => T;

const onDay = weakMapMemoize((season: Season, day: string): Match[] =>
  [...season.values()]
    .filter(match => kickoffDay(match.kickoff) === day)
    .sort(byKickoff),
);

export const selectDayMatches: ByDaySelector<Match[]> = (state, id, day) =>
  onDay(seasonOf(state, id), day);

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
  sameList(
    ...allSeasons(state)
      .flatMap(
        season =>
          onDay(season, day).find(match => match.status === 'scheduled') ?? [],
      )
      .sort(byKickoff),
  );
