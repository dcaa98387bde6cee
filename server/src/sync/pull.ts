import {
  DATA_FORMAT,
  mapKinds,
  type LostGroup,
  type RecordKind,
  type SyncReply,
  type User,
} from '@league/rules';
import type { Database } from '../database/tables';
import { listMemberships } from '../league/memberships';
import { countChanges, selectChanges, selectReadableGroups } from './changes';
import { writeCursor, type Position, type Since } from './cursor';
import { NO_COMMIT, standingOf, type Standing } from './standing';

export const PAGE_SIZE = 2000;

/** Each kind's records, as JSON already. */
type Bodies = Record<RecordKind, string[]>;

/** Stored records go out as they are: parsing and printing them again would be most of the work. */
const printReply = (
  bodies: Bodies,
  rest: Omit<SyncReply, RecordKind>,
): string => {
  const arrays = Object.entries(bodies).map(
    ([kind, list]) => `"${kind}":[${list.join()}]`,
  );
  return `{${arrays.join()},${JSON.stringify(rest).slice(1)}`;
};

/** One page of what changed in the user's groups, as the JSON of a `SyncReply`. */
export const pullPage = async (
  database: Database,
  user: User,
  since: Since,
): Promise<string> => {
  const groups = await selectReadableGroups(database, { userId: user.id });
  const standings = new Map<string, Standing>();
  for (const position of since.marks) {
    standings.set(
      position[0],
      await standingOf(database, user.id, position, groups),
    );
  }
  const idsThatAre = (standing: Standing): string[] =>
    [...standings.keys()].filter(id => standings.get(id) === standing);
  const known = new Map(
    since.marks
      .filter(([id]) => standings.get(id) === 'current')
      .map(([id, revision]) => [id, revision]),
  );
  const revisions = new Map<string, number>();
  const memberships: SyncReply['memberships'] = [];
  const bodies = mapKinds((): string[] => []);
  let room = PAGE_SIZE;

  for (const { id: groupId, role, joinedRevision, lastRevision } of groups) {
    // A group that is new to the caller, or was rewound, comes with its whole history.
    const after =
      known.get(groupId) ??
      (joinedRevision > since.time ? 0 : Math.min(since.time, lastRevision));
    let upTo = after;
    if (lastRevision > after && room > 0) {
      const changes = await selectChanges(database, {
        groupId,
        after,
        limit: room,
      });
      changes.forEach(({ kind, body }) => bodies[kind].push(body));
      room -= changes.length;
      upTo = Math.max(
        changes.at(-1)?.revision ?? 0,
        room > 0 ? lastRevision : 0,
      );
      memberships.push(
        ...(await listMemberships(database, groupId, role, { after, upTo })),
      );
    }
    revisions.set(groupId, upTo);
  }

  // A commit may have come in meanwhile, and the cursor must name one that covers this page.
  const heads = groups.some(
    ({ id, lastRevision }) => lastRevision < (revisions.get(id) ?? 0),
  )
    ? await selectReadableGroups(database, { userId: user.id })
    : groups;
  for (const id of idsThatAre('ended')) {
    bodies.groups.push(
      JSON.stringify({ id, deleted: true } satisfies LostGroup),
    );
  }

  const hasMore = groups.some(
    ({ id, lastRevision }) => lastRevision > (revisions.get(id) ?? 0),
  );
  let remaining = hasMore ? Math.max(0, since.remaining - PAGE_SIZE) : 0;
  if (hasMore && remaining === 0) {
    for (const [groupId, after] of revisions) {
      remaining += await countChanges(database, { groupId, after });
    }
  }

  const unknownGroupIds = idsThatAre('unknown');
  const marks = [
    ...[...revisions].map(([id, revision]): Position => [
      id,
      revision,
      heads.find(head => head.id === id)?.lastCommit,
    ]),
    ...unknownGroupIds.map((id): Position => [id, 0, NO_COMMIT]),
  ];
  return printReply(bodies, {
    memberships,
    cursor: writeCursor({ marks, remaining, format: since.format }),
    format: DATA_FORMAT,
    hasMore,
    remaining,
    groupIds: [...revisions.keys()],
    rewoundGroupIds: idsThatAre('rewound'),
    unknownGroupIds,
    user,
    serverTime: new Date().toISOString(),
  });
};
