import type { TextInputProps } from 'react-native';

/** The props of an input whose text is replaced by what is typed next. */
export const selectOnFocus: Pick<
  TextInputProps,
  'selectTextOnFocus' | 'onFocus'
> = { selectTextOnFocus: true };
