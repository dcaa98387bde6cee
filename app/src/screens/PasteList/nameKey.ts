import { foldName } from '@league/rules';

/** The same for two spellings of a name, down to a phone's curly apostrophe or a stray full stop. */
export const nameKey = (name: string): string =>
  foldName(
    name
      .replace(/[.'‘’`´"“”]/g, '')
      .replace(/[–-]/g, ' ')
      .normalize('NFKC'),
  ) || name;
