import type { DatabaseAdapter } from '@nozbe/watermelondb';
import type { CreateAxiosDefaults } from 'axios';
import memoize from 'lodash-es/memoize.js';
import { LocalDatabase } from '../database/localDatabase';
import type { Connection, SettingsStore, TokenStore } from '../device/types';
import type { AccountSync, SyncParts } from '../sync/accountSync';
import { createHttp } from '../sync/http';
import type { RetryLoop } from '../sync/retryLoop';
import { ServerClock } from '../sync/serverClock';

/** All that the store needs of a phone. Tests pass their own, to run several in one process. */
export interface PhoneParts extends Omit<SyncParts, 'http' | 'clock'> {
  openAdapter: (name: string) => DatabaseAdapter;
  httpDefaults: CreateAxiosDefaults;
  phoneTime: () => number;
  ticks: () => number;
  settings: SettingsStore;
  tokens: TokenStore;
  /** Holds the sessions that were left, as JSON. */
  endedTokens: TokenStore;
  connection: Connection;
}

/** What every action is given. */
export interface Services extends PhoneParts, SyncParts {
  /** Each user has a database of their own, so nobody sees or sends another's changes. */
  databaseOf: (userId: string) => LocalDatabase;
  account: AccountSync | null;
  /** Set at launch. */
  endedSessions?: RetryLoop;
}

export const createServices = (parts: PhoneParts): Services => {
  const clock = new ServerClock(parts);
  return {
    ...parts,
    clock,
    http: createHttp(parts.httpDefaults, clock),
    databaseOf: memoize(
      (userId: string) =>
        new LocalDatabase(parts.openAdapter(`league_${userId}`)),
    ),
    account: null,
  };
};
