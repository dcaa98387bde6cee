import sortBy from 'lodash-es/sortBy.js';

/** What the group's dashboard tells each of its tabs. */
export interface GroupTabProps {
  groupId: string;
  mayEdit: boolean;
}

export const archivedLast = <T extends { archived: boolean }>(
  records: readonly T[],
): T[] => sortBy(records, record => record.archived);
