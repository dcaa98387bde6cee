import { checkTier, type Addition, type Refusal } from '@league/rules';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { ownerTier } from '../../sync/ledger';
import type { StoreState } from '../createStore';
import {
  selectChampionships,
  selectGroup,
  selectGroups,
  selectMemberships,
  selectTeams,
} from './setUp';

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
  const groups = selectGroups(state).filter(group => group.ownerId === ownerId);
  const refusal = checkTier(addition, {
    tier: ownerTier(state.replica.ledger, groupId, user),
    groups,
    championships: groups.flatMap(({ id }) => selectChampionships(state, id)),
    activeTeams: groups
      .flatMap(({ id }) => selectTeams(state, id))
      .filter(team => !team.archived).length,
    coorganizers: selectMemberships(state, groupId).filter(
      ({ role }) => role === 'coorganizer',
    ).length,
  });
  return refusal && sameRefusal(refusal.code, refusal.message, refusal.limit);
};
