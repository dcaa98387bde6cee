import {
  mapKinds,
  NO_ACCESS,
  pictureName,
  type SyncReply,
  type User,
  type Write,
} from '@league/rules';
import type { PulledPage, QueuedWrite } from '../database/rows';
import type { PhotoFiles } from '../device/types';
import { giveBack } from './giveBack';
import { EMPTY_LEDGER, withLists, withSheets } from './ledger';
import type { StuckWrite } from './queue';
import type { Source } from './readPage';

// A restored server has lost changes. The phone compares what it had pulled with all that the
// server has now, queues the difference ahead of its own writes, and takes the server's as its copy.

/** After a restore the owner may have had to sign up again, under a new id. */
const isOwned = (
  groupId: string,
  { copy, bookmark }: Omit<Source, 'database'>,
  user: User,
): boolean => {
  const ownerId = copy.groups.get(groupId)?.ownerId;
  return ownerId !== undefined && [user.id, bookmark?.userId].includes(ownerId);
};

/** The groups to give back. One that is someone else's waits on the phone until the user is in it again. */
export const groupsToRecover = (
  reply: SyncReply,
  source: Omit<Source, 'database'>,
): string[] => [
  ...reply.rewoundGroupIds,
  ...reply.unknownGroupIds.filter(id => isOwned(id, source, reply.user)),
];

/** Several pages as one, with what the first said of the server's losses. */
export const joinPages = (first: SyncReply, next: SyncReply): SyncReply =>
  Object.assign(
    {
      ...next,
      memberships: [...first.memberships, ...next.memberships],
      rewoundGroupIds: [...first.rewoundGroupIds, ...next.rewoundGroupIds],
    },
    mapKinds(kind => [...first[kind], ...next[kind]]),
  );

/** `page` holds the whole of each group that it replaces. */
export const writesToGiveBack = async (
  page: Pick<PulledPage, 'records' | 'sheets' | 'replacedGroupIds'>,
  source: Source,
  user: User,
): Promise<Write[]> => {
  const { replacedGroupIds } = page;
  if (replacedGroupIds.length === 0) {
    return [];
  }
  const mine = withSheets(
    source.copy,
    await source.database.readSheetsOfGroups(replacedGroupIds),
  );
  const theirs = withSheets(withLists(EMPTY_LEDGER, page.records), page.sheets);
  return replacedGroupIds.flatMap(groupId =>
    giveBack({
      groupId,
      role: isOwned(groupId, source, user) ? 'owner' : 'coorganizer',
      mine,
      theirs,
    }),
  );
};

/** The pictures that given-back writes name were lost too, so their owner uploads this phone's copies. */
export const picturesToGiveBack = async (
  writes: readonly Write[],
  source: Source,
  user: User,
  files: PhotoFiles,
): Promise<QueuedWrite[]> => {
  const uploads = new Map<string, QueuedWrite>();
  for (const { kind, record } of writes) {
    if (kind === 'teams' || kind === 'athletes') {
      const { id = '', groupId = '' } = record;
      const name = pictureName(
        kind === 'teams' ? record.crestUrl : record.photoUrl,
      );
      const isDue = name && !uploads.has(id) && isOwned(groupId, source, user);
      const photo = isDue && (await files.keepCopy(name));
      if (photo) {
        uploads.set(id, {
          kind: 'photo',
          record: { kind, id, groupId, photo },
        });
      }
    }
  }
  return [...uploads.values()];
};

/** Giving back is in no perfect order, so a second or third round can succeed. */
const ROUNDS = 3;

/** The refused writes that may go through after this page, such as a match whose team its owner has now given back. */
export const worthRetrying = (
  stuck: readonly StuckWrite[],
  { groups, teams, athletes, championships, rewoundGroupIds }: SyncReply,
): StuckWrite[] => {
  const bringsSetUp = [groups, teams, athletes, championships].some(
    list => list.length > 0,
  );
  return stuck.filter(({ write, refusal }) =>
    write.givenBack
      ? bringsSetUp || write.attempts < ROUNDS
      : refusal.code === NO_ACCESS.code && rewoundGroupIds.length > 0,
  );
};
