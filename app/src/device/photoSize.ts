/** A picked photo is shrunk to this before it is stored or sent. */
export const PHOTO_SIZE = { longestSide: 1024, quality: 0.8 } as const;
