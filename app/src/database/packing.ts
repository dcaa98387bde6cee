/** Records as a grid of positions in `values`, where each distinct value is written once. */
export interface Packed {
  fields: string[];
  values: unknown[];
  grid: number[];
}

/** A match's events and marks repeat the same few ids and times, so this is a fraction of their JSON. */
export const pack = (records: readonly object[]): Packed => {
  const fields = [...new Set(records.flatMap(record => Object.keys(record)))];
  const positions = new Map<unknown, number>();
  const grid: number[] = [];
  for (const record of records as Record<string, unknown>[]) {
    for (const field of fields) {
      const position = positions.get(record[field]) ?? positions.size;
      positions.set(record[field], position);
      grid.push(position);
    }
  }
  return { fields, values: [...positions.keys()], grid };
};

/** All records, or `only` those with that value in that field. */
export const unpack = <T>(
  { fields, values, grid }: Packed,
  only?: [field: string, value: unknown],
): T[] => {
  const column = only ? fields.indexOf(only[0]) : 0;
  const records: T[] = [];
  for (let start = 0; start < grid.length; start += fields.length) {
    if (only && values[grid[start + column] as number] !== only[1]) {
      continue;
    }
    const record: Record<string, unknown> = {};
    let cell = start;
    for (const field of fields) {
      record[field] = values[grid[cell++] as number];
    }
    records.push(record as T);
  }
  return records;
};
