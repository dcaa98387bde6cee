import {
  nameAthletes,
  mayWrite,
  sortByName,
  type Athlete,
  type Championship,
  type Group,
  type Membership,
  type Named,
  type RecordKind,
  type Role,
  type Team,
} from '@league/rules';
import { createSelector } from '@reduxjs/toolkit';
import type { ById } from '../../sync/ledger';
import { roleIn } from '../../sync/localFacts';
import type { StoreState } from '../createStore';

export type Id = string | null | undefined;
export type ByIdSelector<T> = (state: StoreState, id: Id) => T;

interface Removable {
  deleted: boolean;
}

type Table<T> = (state: StoreState) => ById<T>;

export const givenId = (_state: StoreState, id: Id): Id => id;

const groups: Table<Group> = state => state.replica.ledger.groups;
const teams: Table<Team> = state => state.replica.ledger.teams;
const athletes: Table<Athlete> = state => state.replica.ledger.athletes;
const championships: Table<Championship> = state =>
  state.replica.ledger.championships;

const present = <T extends Removable>(record: T | undefined): T | undefined =>
  record?.deleted ? undefined : record;

const ofGroup = <T extends Removable & { groupId: string }>(
  records: ById<T>,
  groupId: Id,
): T[] =>
  [...records.values()].filter(
    record => record.groupId === groupId && !record.deleted,
  );

export const selectGroups = createSelector([groups], (all): Group[] =>
  sortByName([...all.values()].filter(present)),
);

export const selectGroup: ByIdSelector<Group | undefined> = (state, id) =>
  present(groups(state).get(id ?? ''));

const one =
  <T extends Removable & { groupId: string }>(
    table: Table<T>,
  ): ByIdSelector<T | undefined> =>
  (state, id) => {
    const record = present(table(state).get(id ?? ''));
    return selectGroup(state, record?.groupId) && record;
  };

const byName = <T extends Removable & Named & { groupId: string }>(
  table: Table<T>,
): ByIdSelector<T[]> =>
  createSelector([table, givenId], (records, groupId) =>
    sortByName(ofGroup(records, groupId)),
  );

export const selectTeam = one(teams);
export const selectAthlete = one(athletes);
export const selectChampionship = one(championships);

/** By group id, as are the next two. Archived ones are included. */
export const selectTeams = byName(teams);
export const selectAthletes = byName(athletes);
export const selectChampionships = byName(championships);

/** By group id: the name to show for each athlete, with namesakes told apart. */
export const selectAthleteNames: ByIdSelector<ReadonlyMap<string, string>> =
  createSelector([selectAthletes], nameAthletes);

export const selectChampionshipTeams: ByIdSelector<Team[]> = createSelector(
  [teams, selectChampionship],
  (all, championship) =>
    sortByName(
      championship?.teamIds.flatMap(id => present(all.get(id)) ?? []) ?? [],
    ),
);

/** The owner first, then members by name, then open invites. */
export const selectMemberships: ByIdSelector<Membership[]> = createSelector(
  [(state: StoreState) => state.replica.ledger.memberships, givenId],
  (all, groupId) => {
    const rank = ({ role, status }: Membership): number =>
      Number(role !== 'owner') + Number(status === 'invited');
    return sortByName(
      ofGroup(all, groupId).map(membership => ({
        membership,
        id: membership.id,
        name: membership.displayName ?? membership.email ?? '',
      })),
    )
      .map(({ membership }) => membership)
      .sort((a, b) => rank(a) - rank(b));
  },
);

export const selectRole: ByIdSelector<Role | undefined> = (
  { replica, session: { user } },
  groupId,
) => (user ? roleIn(replica.ledger, groupId ?? '', user) : undefined);

/** Whether the user's role in the group allows it. Members are managed by whoever may edit the group. */
export const selectMayWrite = (
  state: StoreState,
  groupId: Id,
  kind: RecordKind,
  action: 'create' | 'edit' = 'edit',
): boolean => mayWrite(selectRole(state, groupId), kind, action);
