// @ts-nocheck Test support is untyped; tsc reaches it through bench/ and demo/.
import { readReport } from '@league/rules';
import { createSession } from '../../../server/src/access/sessions';
import { newId } from '../../../server/test/support/records';
import { save, setMatchStatus } from '../../src/store/actions/save';
import { launch, startSession, syncNow } from '../../src/store/actions/session';
import { openSheet } from '../../src/store/actions/sheets';
import { createStore } from '../../src/store/createStore';
import {
  selectMatch,
  selectSheet,
  selectSyncStatus,
} from '../../src/store/selectors';
import { Disk } from './disk';
import { Network } from './network';

export const DAY = 24 * 60 * 60 * 1000;

/** Lets everything finish that is not waiting for the network or a timer. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** The app's real store, queue and database, on a phone whose clock, timers and network a test holds. */
export class Phone {
  network = new Network();
  store;
  /** Timers never fire by themselves. */
  timers = new Set<{ task: () => void; delay: number }>();
  discardedPhotos = [];
  private run = { isKilled: false };
  private onConnection = (_online: boolean) => {};
  private onForeground = () => {};

  constructor(
    readonly server,
    public clockError = 0,
    readonly disk = new Disk(),
  ) {}

  /** A new phone, signed in and synced. `account` comes from `server.signUp()`. */
  static async of(server, account, clockError = 0, disk = new Disk()) {
    const phone = new Phone(server, clockError, disk);
    await phone.start();
    await phone.signIn(account);
    await phone.sync();
    return phone;
  }

  /** Starts the app, killing it first if it runs. */
  async start() {
    this.kill();
    const run = (this.run = { isKilled: false });
    this.store = createStore({
      ...this.disk.partsFor(run),
      httpDefaults: {
        baseURL: this.server.url,
        proxy: false,
        adapter: config =>
          run.isKilled ? new Promise(() => {}) : this.network.adapter(config),
      },
      phoneTime: () => Date.now() + this.clockError,
      ticks: () => Date.now(),
      schedule: (task, delay) => {
        const timer = { task, delay };
        if (!run.isKilled) {
          this.timers.add(timer);
        }
        return () => this.timers.delete(timer);
      },
      connection: {
        isOnline: () => this.network.mode !== 'offline',
        subscribe: listener => {
          this.onConnection = listener;
          return () => {};
        },
        onForeground: listener => {
          this.onForeground = listener;
          return () => {};
        },
      },
      randomId: newId,
      photos: {
        keepCopy: async () => undefined,
        toFormPart: ({ location, type }) =>
          new File([Buffer.from(location, 'base64')], 'photo', { type }),
        discard: async photo => {
          this.discardedPhotos.push(photo);
        },
      },
    });
    this.store.dispatch(launch());
    await settle();
  }

  kill() {
    this.run.isKilled = true;
    this.timers.clear();
  }

  get isKilled() {
    return this.run.isKilled;
  }

  dispatch = action => this.store.dispatch(action);
  select = (selector, ...args) => selector(this.store.getState(), ...args);
  sync = () => this.dispatch(syncNow());

  get status() {
    return this.select(selectSyncStatus);
  }

  async signIn({ user }) {
    const token = await createSession(this.server.database, user.id);
    await this.dispatch(startSession({ token, user }));
  }

  async goOffline() {
    // Ends the run that may be under way, so that nothing more gets through.
    await (this.network.mode === 'online' && this.sync());
    this.network.mode = 'offline';
    this.onConnection(false);
  }

  /** Only tells the app. `goOnline` also waits for the sync. */
  reconnect() {
    this.network.mode = 'online';
    this.onConnection(true);
  }

  async goOnline() {
    this.reconnect();
    await this.sync();
  }

  returnToApp() {
    this.onForeground();
  }

  async fireTimers() {
    const due = [...this.timers];
    this.timers.clear();
    due.forEach(timer => timer.task());
    await settle();
  }

  /** As the match report does. Gives the function that closes it. */
  async open(match) {
    const close = this.dispatch(openSheet(match.id));
    await settle();
    return close;
  }

  async openAll() {
    const { matches, sheets } = this.store.getState().replica.ledger;
    for (const season of matches.values()) {
      for (const match of season.values()) {
        await (sheets.has(match.id) || this.open(match));
      }
    }
  }

  /** Changes these fields of a stored record, as its form would. */
  edit(kind, record, fields) {
    const { id, groupId, championshipId } = record;
    return this.save(kind, { id, groupId, championshipId, ...fields });
  }

  /** Saves a record, which must not be refused, and gives it back. */
  save(kind, draft) {
    const refusal = this.dispatch(save(kind, draft));
    if (refusal) {
      throw new Error(refusal.message);
    }
    return draft;
  }

  setStatus = (match, status) =>
    this.dispatch(setMatchStatus(match.id, status));

  sheet = match => this.select(selectSheet, match.id);

  report = match => readReport(match, this.sheet(match).events);

  /** Such as '2–1 finished'. */
  result = match => resultOf(this.select(selectMatch, match.id));
}

export const resultOf = match =>
  match && `${match.homeGoals}–${match.awayGoals} ${match.status}`;
