import type { StoredRecords, Tier } from '../records/types';
import type { Refusal } from '../refusal';
import { ask, type Deciding } from '../writes/facts';
import { checkTier, type Addition } from './tiers';

export interface Owner {
  ownerId: string;
  tier: Tier;
}

const present = <T extends { deleted: boolean }>(records: readonly T[]): T[] =>
  records.filter(record => !record.deleted);

/** Counts what the owner has, as far as it bears on the addition, against their tier. */
export function* checkAddition(
  addition: Addition,
  { ownerId, tier }: Owner,
): Deciding<Refusal | null> {
  const groups = present(yield* ask(facts => facts.groupsOf(ownerId)));

  function* owned<K extends 'teams' | 'championships'>(
    kind: K,
    ...limits: Addition['kind'][]
  ): Deciding<StoredRecords[K][]> {
    const records: StoredRecords[K][] = [];
    for (const { id } of limits.includes(addition.kind) ? groups : []) {
      records.push(...present(yield* ask(facts => facts.inGroup(kind, id))));
    }
    return records;
  }

  const members =
    addition.kind === 'coorganizer'
      ? present(yield* ask(facts => facts.membersOf(addition.groupId))).filter(
          ({ status }) => status === 'active' || !addition.isInvited,
        )
      : [];
  const teams = yield* owned('teams', 'team');
  return checkTier(addition, {
    tier,
    groups,
    championships: yield* owned('championships', 'championship', 'match'),
    activeTeams: teams.filter(team => !team.archived).length,
    coorganizers: members.filter(({ role }) => role === 'coorganizer').length,
  });
}
