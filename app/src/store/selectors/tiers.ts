import {
  answerAtOnce,
  checkAddition,
  type Addition,
  type Refusal,
} from '@league/rules';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { ownerTier } from '../../sync/ledger';
import { factsOf } from '../../sync/localFacts';
import type { StoreState } from '../createStore';
import { selectGroup } from './setUp';

const sameRefusal = weakMapMemoize(
  (code: string, message: string, limit: Refusal['limit']): Refusal => ({
    code,
    message,
    limit,
  }),
);

/** A co-organizer's phone sees only part of what the owner has; the server checks the whole. */
export const selectTierRefusal = (
  state: StoreState,
  addition: Addition,
): Refusal | null => {
  const { user } = state.session;
  if (!user) {
    return null;
  }
  const groupId = 'groupId' in addition ? addition.groupId : undefined;
  const ownerId = selectGroup(state, groupId)?.ownerId ?? user.id;
  const { ledger } = state.replica;
  const refusal = answerAtOnce(
    checkAddition(addition, {
      ownerId,
      tier: ownerTier(ledger, groupId, user),
    }),
    factsOf(ledger),
  );
  return refusal && sameRefusal(refusal.code, refusal.message, refusal.limit);
};
