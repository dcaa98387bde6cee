import type { Write } from '../records/types';
import type { Addition } from './tiers';

interface Previous {
  deleted?: boolean;
  archived?: boolean;
  crestUrl?: string | null;
  photoUrl?: string | null;
}

/** What a write adds to its group, given the stored version that it replaces. */
export const additionsOf = (
  write: Write,
  stored: Previous | undefined,
  groupId: string,
): Addition[] => {
  if (write.record.deleted && write.kind !== 'matches') {
    return [];
  }
  const isNew = !stored || stored.deleted === true;
  const when = (condition: boolean, addition: Addition): Addition[] =>
    condition ? [addition] : [];
  const photo = (
    url: string | null,
    before: string | null | undefined,
  ): Addition[] =>
    when(url !== null && url !== before, { kind: 'photo', groupId });

  switch (write.kind) {
    case 'groups':
      return when(isNew, { kind: 'group' });
    case 'teams':
      return [
        ...when(!write.record.archived && (isNew || stored.archived === true), {
          kind: 'team',
          groupId,
        }),
        ...photo(write.record.crestUrl, stored?.crestUrl),
      ];
    case 'athletes':
      return [
        ...when(isNew, { kind: 'athlete', groupId }),
        ...photo(write.record.photoUrl, stored?.photoUrl),
      ];
    case 'championships':
      return when(isNew, { kind: 'championship', groupId });
    case 'matches':
      return when(isNew, {
        kind: 'match',
        groupId,
        championshipId: write.record.championshipId,
      });
    default:
      return [];
  }
};
