import type { Athlete, Team } from './types';

/** A picture is found by its name alone, so that it outlives a change of the server's address. */
export const pictureName = (
  url: string | null | undefined,
): string | undefined => /\/media\/(\w+\.\w+)$/.exec(url ?? '')?.[1];

/** The crest or photo that a record shows. A deleted one shows none. */
export const pictureNameOf = (record: Team | Athlete): string | undefined =>
  record.deleted
    ? undefined
    : pictureName('crestUrl' in record ? record.crestUrl : record.photoUrl);
