import type { Match } from '@league/rules';
import { settingsStore } from '../../device/settingsStore';

// Not simply the newest match, which may be the last of a season's generated fixtures.
const KEY = 'lastAddedMatch';

export const noteAdded = (matchId: string): void =>
  settingsStore.set(KEY, matchId);

/** The match last saved from New match on this phone, if it is among these. */
export const lastAdded = (matches: readonly Match[]): Match | undefined => {
  const id = settingsStore.get(KEY);
  return matches.find(match => match.id === id);
};
