import type { Group, StoredRecords, Tier } from '../records/types';
import type { Refusal } from '../refusal';
import { ask, type Deciding } from '../writes/facts';
import { checkTier, type Addition } from './tiers';

export interface Owner {
  ownerId: string;
  tier: Tier;
}

const present = <T extends { deleted: boolean }>(records: readonly T[]): T[] =>
  records.filter(record => !record.deleted);

function* owned<K extends 'teams' | 'championships'>(
  kind: K,
  groups: readonly Group[],
): Deciding<StoredRecords[K][]> {
  const records: StoredRecords[K][] = [];
  for (const { id } of groups) {
    records.push(...present(yield* ask(facts => facts.inGroup(kind, id))));
  }
  return records;
}

/** Counts what the owner has, as far as it bears on the addition, against their tier. */
export function* checkAddition(
  addition: Addition,
  { ownerId, tier }: Owner,
): Deciding<Refusal | null> {
  const { kind } = addition;
  const groups = present(yield* ask(facts => facts.groupsOf(ownerId)));
  const members =
    kind === 'coorganizer'
      ? present(yield* ask(facts => facts.membersOf(addition.groupId))).filter(
          ({ status }) => status === 'active' || !addition.isInvited,
        )
      : [];
  const teams = kind === 'team' ? yield* owned('teams', groups) : [];
  return checkTier(addition, {
    tier,
    groups,
    championships:
      kind === 'championship' || kind === 'match'
        ? yield* owned('championships', groups)
        : [],
    activeTeams: teams.filter(team => !team.archived).length,
    coorganizers: members.filter(({ role }) => role === 'coorganizer').length,
  });
}
