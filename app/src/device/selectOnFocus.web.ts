import type { TextInputProps } from 'react-native';

/** At once: `selectTextOnFocus` selects on a timer, which takes a quick first key along. */
export const selectOnFocus: Pick<TextInputProps, 'onFocus'> = {
  onFocus: ({ target }) => {
    if (target instanceof HTMLInputElement) {
      target.select();
    }
  },
};
