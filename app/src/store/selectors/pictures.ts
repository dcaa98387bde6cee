import { pictureNameOf } from '@league/rules';
import { createSelector } from '@reduxjs/toolkit';
import type { KeptPhoto } from '../../device/types';
import type { StoreState } from '../createStore';
import type { ByIdSelector } from './setUp';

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

const selectQueuedPhotos = createSelector(
  [(state: StoreState) => state.replica.live],
  live =>
    new Map(
      live.flatMap(({ kind, record }) =>
        kind === 'photo' ? [[record.id, record.photo] as const] : [],
      ),
    ),
);

/** The photo picked for a team or athlete, while it waits to be uploaded. */
export const selectQueuedPhoto: ByIdSelector<KeptPhoto | undefined> = (
  state,
  id,
) => selectQueuedPhotos(state).get(id ?? '');
