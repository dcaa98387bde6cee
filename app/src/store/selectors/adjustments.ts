import { compareText, type Adjustment } from '@league/rules';
import { createSelector } from '@reduxjs/toolkit';
import type { StoreState } from '../createStore';
import { givenId, type ByIdSelector } from './setUp';

/** A championship's points adjustments, oldest first. */
export const selectAdjustments: ByIdSelector<Adjustment[]> = createSelector(
  [(state: StoreState) => state.replica.ledger.adjustments, givenId],
  (all, championshipId) =>
    [...all.values()]
      .filter(each => each.championshipId === championshipId && !each.deleted)
      .sort(
        (a, b) =>
          compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id),
      ),
);
