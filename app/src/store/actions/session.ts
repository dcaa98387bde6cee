import type { SessionReply, User } from '@league/rules';
import { AccountSync } from '../../sync/accountSync';
import { bearer } from '../../sync/http';
import { syncTexts } from '../../texts/sync';
import { serverApi } from '../api/serverApi';
import { claimDatabase, moveDatabase, releaseDatabase } from '../databaseNames';
import type { StoreThunk } from '../createStore';
import { selectUnsentCount } from '../selectors/session';
import { replicaChanged } from '../slices/replica';
import {
  databaseUnreadable,
  deviceNamed,
  faultChanged,
  limitReached,
  onlineChanged,
  sessionClosed,
  sessionExpired,
  sessionOpened,
  switchAsked,
  userChanged,
} from '../slices/session';
import { showToast } from '../slices/toast';

const USER_KEY = 'user';
const DEVICE_KEY = 'deviceId';

export const showStorageFault = (): ReturnType<typeof showToast> =>
  showToast({ tone: 'error', text: syncTexts.storageFault });

/** Sends what is queued and pulls what is new. Resolves when done, also if that failed. */
export const syncNow =
  (): StoreThunk<Promise<void>> =>
  async (_dispatch, _getState, { account }) =>
    account?.syncNow();

const rememberUser =
  (user: User): StoreThunk =>
  (dispatch, getState, { settings }) => {
    moveDatabase(settings, getState().session.user ?? user, user);
    settings.set(USER_KEY, JSON.stringify(user));
    dispatch(userChanged(user));
  };

/** After a purchase. The sync that follows sends what was refused for a limit. */
export const setUser =
  (user: User): StoreThunk =>
  (dispatch, _getState, { account }) => {
    if (account?.user.id === user.id) {
      account.user = user;
      dispatch(rememberUser(user));
      account.syncNow();
    }
  };

const giveUp =
  (error: unknown): StoreThunk =>
  dispatch => {
    console.error(error);
    dispatch(databaseUnreadable());
  };

const openAccount =
  (reply: SessionReply): StoreThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    const database = services.databaseOf(
      claimDatabase(services.settings, reply.user),
    );
    const account = new AccountSync(reply, database, services);
    await account.replica.load();
    services.account = account;
    dispatch(replicaChanged(account.replica.snapshot));
    dispatch(sessionOpened(reply.user));
    account.start({
      onSnapshot: snapshot => dispatch(replicaChanged(snapshot)),
      onUser: user => dispatch(rememberUser(user)),
      onReachable: online =>
        online === getState().session.online || dispatch(onlineChanged(online)),
      onFault: fault =>
        fault === getState().session.fault || dispatch(faultChanged(fault)),
      onExpired: () => dispatch(sessionExpired()),
      onLimit: reached => dispatch(limitReached(reached)),
    });
  };

/** Leaves the signed-in screens at once. The user's data and queue stay on the phone. */
const closeAccount =
  (): StoreThunk<Promise<void>> => async (dispatch, _getState, services) => {
    const closed = services.account?.close();
    services.account = null;
    services.tokens.remove();
    services.settings.remove(USER_KEY);
    dispatch(sessionClosed());
    dispatch(serverApi.util.resetApiState());
    await closed;
  };

const enterAccount =
  (reply: SessionReply): StoreThunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    const { account } = services;
    if (account?.user.id === reply.user.id) {
      account.renew(reply);
      dispatch(rememberUser(reply.user));
      dispatch(sessionOpened(reply.user));
    } else {
      if (account) {
        await dispatch(closeAccount());
      }
      await dispatch(openAccount(reply)).catch(error =>
        dispatch(giveUp(error)),
      );
    }
    services.tokens.set(reply.token);
    dispatch(rememberUser(reply.user));
  };

/** After any sign-in, including one that renews an expired session. */
export const startSession =
  (reply: SessionReply): StoreThunk<Promise<void>> =>
  async (dispatch, getState, { account }) => {
    const unsent = selectUnsentCount(getState());
    if (
      account &&
      account.user.id !== reply.user.id &&
      account.user.authId !== reply.user.authId &&
      unsent > 0
    ) {
      dispatch(switchAsked({ from: account.user, to: reply, unsent }));
    } else {
      await dispatch(enterAccount(reply));
    }
  };

const revoke =
  (token: string): StoreThunk =>
  (_dispatch, _getState, { http }) => {
    http.post('/auth/signout', {}, { headers: bearer(token) }).catch(() => {});
  };

export const answerSwitch =
  (reply: SessionReply, isConfirmed: boolean): StoreThunk<Promise<void>> =>
  async dispatch => {
    dispatch(switchAsked(null));
    if (isConfirmed) {
      await dispatch(enterAccount(reply));
    } else {
      dispatch(revoke(reply.token));
    }
  };

/** Works offline too. Pending changes are sent when the same user signs in again. */
export const signOut =
  (): StoreThunk<Promise<void>> =>
  async (dispatch, _getState, { tokens }) => {
    const token = tokens.get();
    if (token) {
      dispatch(revoke(token));
    }
    await dispatch(closeAccount());
  };

/** Once the server has deleted the account: signs out and erases its data from the phone. */
export const forgetAccount =
  (): StoreThunk<Promise<void>> =>
  async (dispatch, _getState, { account, settings }) => {
    await dispatch(closeAccount());
    if (account) {
      await account.erase();
      releaseDatabase(settings, account.user);
    }
  };

/** Opens the last user's data, with no need for the server. Gives a function that stops all work. */
export const launch =
  (): StoreThunk<() => void> => (dispatch, _getState, services) => {
    const { settings, tokens, connection } = services;
    const deviceId = settings.get(DEVICE_KEY) ?? services.randomId();
    settings.set(DEVICE_KEY, deviceId);
    dispatch(deviceNamed(deviceId));
    dispatch(onlineChanged(connection.isOnline()));

    const token = tokens.get();
    const user = settings.get(USER_KEY);
    const opened = (async (): Promise<void> => {
      if (token && user) {
        await dispatch(openAccount({ token, user: JSON.parse(user) }));
      } else {
        dispatch(sessionClosed());
      }
    })().catch(error => dispatch(giveUp(error)));

    const subscriptions = [
      connection.subscribe(online =>
        online ? dispatch(syncNow()) : dispatch(onlineChanged(false)),
      ),
      connection.onForeground(() => dispatch(syncNow())),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      opened.then(() => services.account?.close());
    };
  };
