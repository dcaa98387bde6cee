/** Hebrew, Arabic and their neighbours, with their presentation forms, and the right-to-left mark. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F]/;

/** Embeddings, overrides and isolates come unseen with copied text. One left open turns the rest of its line. */
const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

/** Invisible. More engines know it than know Unicode's isolates. */
export const LEFT_TO_RIGHT_MARK = '\u200E';

/** Keeps a right-to-left name from pulling the figures beside it to its other side. */
export const isolated = (name: string): string => {
  const plain = name.replace(DIRECTION_CONTROLS, '');
  return RIGHT_TO_LEFT.test(plain)
    ? LEFT_TO_RIGHT_MARK + plain + LEFT_TO_RIGHT_MARK
    : plain;
};
