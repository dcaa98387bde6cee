/** Hebrew, Arabic and their neighbours, with their presentation forms. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Invisible. More engines know it than know Unicode's isolates. */
export const LEFT_TO_RIGHT_MARK = '\u200E';

/** Keeps a right-to-left name from pulling the figures beside it to its other side. */
export const isolated = (name: string): string =>
  RIGHT_TO_LEFT.test(name)
    ? LEFT_TO_RIGHT_MARK + name + LEFT_TO_RIGHT_MARK
    : name;
