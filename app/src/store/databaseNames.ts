import type { User } from '@league/rules';
import type { SettingsStore } from '../device/types';

// A database is named after its first user's id, and found by how they sign in. So someone whose
// account a restored server has lost finds their data again by signing up with the same address.

const keyOf = ({ authId }: User): string => `database.${authId}`;

export const claimDatabase = (settings: SettingsStore, user: User): string => {
  const name = settings.get(keyOf(user)) ?? user.id;
  settings.set(keyOf(user), name);
  return name;
};

export const releaseDatabase = (settings: SettingsStore, user: User): void =>
  settings.remove(keyOf(user));

/** For a user who has corrected their address. */
export const moveDatabase = (
  settings: SettingsStore,
  from: User,
  to: User,
): void => {
  if (from.id === to.id && from.authId !== to.authId) {
    settings.set(keyOf(to), claimDatabase(settings, from));
    releaseDatabase(settings, from);
  }
};
