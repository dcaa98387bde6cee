import { pictureNameOf } from '@league/rules';
import { createSelector } from '@reduxjs/toolkit';
import type { StoreState } from '../createStore';

/** The crests and photos in the signed-in user's groups, crests first. */
export const selectPictureNames = createSelector(
  [
    (state: StoreState) => state.replica.ledger.teams,
    (state: StoreState) => state.replica.ledger.athletes,
  ],
  (teams, athletes): string[] =>
    [...teams.values(), ...athletes.values()].flatMap(
      record => pictureNameOf(record) ?? [],
    ),
);
