import { createSelector } from '@reduxjs/toolkit';
import pick from 'lodash-es/pick.js';
import type { LastKnown } from '../../database/rows';
import { NAMING_FIELDS } from '../../sync/lastKnown';
import { writesOf } from '../../sync/queue';
import type { StoreState } from '../createStore';
import { selectStuckWrites } from './session';

/** What only the queue still knows: the names of a lost group, and the records that were refused. */
export const selectUnlisted: (state: StoreState) => LastKnown = createSelector(
  [selectStuckWrites, (state: StoreState) => state.replica.bookmark?.lastKnown],
  (stuck, lastKnown) => {
    const known: LastKnown = { ...lastKnown };
    for (const { record } of stuck.flatMap(writesOf)) {
      if ('id' in record && record.id) {
        known[record.id] = {
          ...pick(record, NAMING_FIELDS),
          ...known[record.id],
        };
      }
    }
    return known;
  },
);
