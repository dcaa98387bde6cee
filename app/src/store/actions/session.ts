import type { SessionReply, User } from '@league/rules';
import type { AxiosError } from 'axios';
import { AccountSync } from '../../sync/accountSync';
import { bearer } from '../../sync/http';
import { syncTexts } from '../../texts/sync';
import { serverApi } from '../api/serverApi';
import { claimDatabase, moveDatabase } from '../databaseNames';
import type { StoreThunk } from '../createStore';
import { selectUnsentCount } from '../selectors/session';
import type { Services } from '../services';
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
import { endedSessionLoop, keepEnded, saysDeleted } from './endedSessions';

const USER_KEY = 'user';
const DEVICE_KEY = 'deviceId';

const storedSession = ({ tokens, settings }: Services): SessionReply | null => {
  const token = tokens.get();
  const user = settings.get(USER_KEY);
  return token && user ? { token, user: JSON.parse(user) } : null;
};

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
  (isDeleted = false): StoreThunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    const { tokens, settings } = services;
    const session = storedSession(services);
    const closed = services.account?.close();
    services.account = null;
    tokens.remove();
    settings.remove(USER_KEY);
    dispatch(sessionClosed());
    dispatch(serverApi.util.resetApiState());
    if (session) {
      const { token, user } = session;
      const data = { user, database: claimDatabase(settings, user) };
      keepEnded(services, { token, data, isDeleted });
    }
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
    services.endedSessions?.runNow();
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

export const answerSwitch =
  (reply: SessionReply, isConfirmed: boolean): StoreThunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    dispatch(switchAsked(null));
    if (isConfirmed) {
      await dispatch(enterAccount(reply));
    } else {
      keepEnded(services, { token: reply.token });
      services.endedSessions?.runNow();
    }
  };

/** Works offline too. Pending changes are sent when the same user signs in again. */
export const signOut =
  (): StoreThunk<Promise<void>> =>
  async (dispatch, _getState, { endedSessions }) => {
    await dispatch(closeAccount());
    endedSessions?.runNow();
  };

/** Once the server has deleted the account: signs out and erases its data from the phone. */
export const forgetAccount =
  (): StoreThunk<Promise<void>> =>
  async (dispatch, _getState, { endedSessions }) => {
    await dispatch(closeAccount(true));
    await endedSessions?.runNow();
  };

/** Any request can bring the news. Gives a function that stops the watching. */
const watchForDeletion =
  (): StoreThunk<() => void> => (dispatch, _getState, services) => {
    const { response } = services.http.interceptors;
    const id = response.use(null, (error: AxiosError) => {
      const current = services.account && bearer(services.account.token);
      if (
        saysDeleted(error) &&
        current?.Authorization === error.config?.headers.Authorization
      ) {
        dispatch(forgetAccount());
      }
      throw error;
    });
    return () => response.eject(id);
  };

/** Opens the last user's data, with no need for the server. Gives a function that stops all work. */
export const launch =
  (): StoreThunk<() => void> => (dispatch, _getState, services) => {
    const { settings, connection } = services;
    const deviceId = settings.get(DEVICE_KEY) ?? services.randomId();
    settings.set(DEVICE_KEY, deviceId);
    dispatch(deviceNamed(deviceId));
    dispatch(onlineChanged(connection.isOnline()));

    const endedSessions = dispatch(endedSessionLoop());
    services.endedSessions = endedSessions;
    const deletionWatch = dispatch(watchForDeletion());

    const opened = (async (): Promise<void> => {
      const session = storedSession(services);
      if (session) {
        await dispatch(openAccount(session));
      } else {
        dispatch(sessionClosed());
      }
      endedSessions.runNow();
    })().catch(error => dispatch(giveUp(error)));

    const catchUp = (): void => {
      endedSessions.runNow();
      dispatch(syncNow());
    };
    const subscriptions = [
      deletionWatch,
      connection.subscribe(online =>
        online ? catchUp() : dispatch(onlineChanged(false)),
      ),
      connection.onForeground(catchUp),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      endedSessions.stop();
      opened.then(() => services.account?.close());
    };
  };
