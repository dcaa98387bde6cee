import {
  answerAtOnce,
  KINDS,
  replayWrite,
  type SyncReply,
  type User,
  type Write,
} from '@league/rules';
import partition from 'lodash-es/partition.js';
import type { QueueChange } from '../database/localDatabase';
import {
  noRecords,
  type Bookmark,
  type PendingWrite,
  type PulledPage,
  type QueuedWrite,
} from '../database/rows';
import type { PhotoFiles } from '../device/types';
import { namesToKeep } from './lastKnown';
import type { Ledger } from './ledger';
import { factsOf, findStored, writerOf } from './localFacts';
import { WAITING } from './queue';
import { readPage, withPage, type Source } from './readPage';
import {
  groupsToRecover,
  picturesToGiveBack,
  writesToGiveBack,
} from './recovery';

interface Phone extends Source {
  /** The ledger on screen. */
  shown: Ledger;
  queue: readonly PendingWrite[];
  pending: (write: QueuedWrite) => PendingWrite;
  photos: PhotoFiles;
}

interface Intake {
  page: PulledPage;
  /** The copy with the page in it. */
  pulled: Ledger;
  change: QueueChange;
}

const isIn = (copy: Ledger, write: Write, user: User): boolean => {
  const { kind, record } = write;
  const stored = findStored(copy, kind, record);
  if (!stored) {
    return (
      KINDS[kind].replaces === 'fields' &&
      'deleted' in record &&
      record.deleted === true
    );
  }
  // A tombstone shows no edit, however often that is sent.
  if (kind === 'athletes' && 'deleted' in stored && stored.deleted) {
    return true;
  }
  const writer = writerOf(copy, write, user);
  return answerAtOnce(replayWrite(write, writer), factsOf(copy)).length === 0;
};

/** The page that a server would send if it still knew that the user had been in the group. */
export const pageOfLeaving = (
  groupId: string,
  {
    copy,
    queue,
    bookmark,
  }: Pick<Phone, 'copy' | 'queue'> & { bookmark: Bookmark },
): PulledPage => ({
  records: noRecords(),
  sheets: [],
  held: [],
  releasedMatchIds: [],
  lostGroupIds: [groupId],
  replacedGroupIds: [],
  bookmark: {
    ...bookmark,
    lastKnown: { ...bookmark.lastKnown, ...namesToKeep(queue, copy, groupId) },
  },
});

/**
 * What one page does to the phone. An accepted write leaves the queue once the copy has it, or its
 * group has ended. If not, the server was restored since it accepted it, and it is sent again.
 */
export const planIntake = async (
  reply: SyncReply,
  accepted: readonly PendingWrite[],
  phone: Phone,
): Promise<Intake> => {
  const { user } = reply;
  const { copy, bookmark, shown, queue, pending } = phone;
  const page = await readPage(reply, phone, groupsToRecover(reply, phone));
  const pulled = withPage(copy, page);
  const [landed, lost] = partition(accepted, write => {
    const groupId =
      write.kind !== 'photo' && writerOf(shown, write, user)?.groupId;
    return (
      !groupId ||
      page.lostGroupIds.includes(groupId) ||
      isIn(pulled, write, user)
    );
  });
  if (queue.length > landed.length) {
    page.bookmark.lastKnown = Object.assign(
      { ...bookmark?.lastKnown },
      ...page.lostGroupIds.map(id => namesToKeep(queue, copy, id)),
    );
  }
  const records = await writesToGiveBack(page, phone, user);
  const givenBack = [
    ...records,
    ...(await picturesToGiveBack(records, phone, user, phone.photos)),
  ];
  // Ahead of the phone's own writes, which build on them.
  const first = Math.min(queue[0]?.position ?? 0, 0) - givenBack.length;
  const added = givenBack.map((write, index) => ({
    ...pending(write),
    position: first + index,
    givenBack: true,
  }));
  const changed = lost.map(write => ({ ...write, verdict: WAITING }));
  return { page, pulled, change: { added, changed, removed: landed } };
};
