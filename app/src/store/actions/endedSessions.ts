import type { User } from '@league/rules';
import { AccountSync } from '../../sync/accountSync';
import { bearer, toServerError } from '../../sync/http';
import { RetryLoop } from '../../sync/retryLoop';
import type { StoreThunk } from '../createStore';
import { releaseDatabase } from '../databaseNames';
import type { Services } from '../services';
import { accountErased } from '../slices/session';

/**
 * A session that this phone has left. It is kept until the server has ended it, and for as long as
 * its data is here: its token is the only way to learn that the account has been deleted.
 */
export interface EndedSession {
  token: string;
  data?: { user: User; database: string };
  isDeleted?: boolean;
}

export const saysDeleted = (error: unknown): boolean =>
  toServerError(error).code === 'account_deleted';

const list = ({ endedTokens }: Services): EndedSession[] =>
  JSON.parse(endedTokens.get() ?? '[]');

const others = (services: Services, token: string): EndedSession[] =>
  list(services).filter(other => other.token !== token);

export const keepEnded = (services: Services, ended: EndedSession): void =>
  services.endedTokens.set(
    JSON.stringify([...others(services, ended.token), ended]),
  );

const drop = (services: Services, { token }: EndedSession): void => {
  const rest = others(services, token);
  if (rest.length > 0) {
    services.endedTokens.set(JSON.stringify(rest));
  } else {
    services.endedTokens.remove();
  }
};

/** Tells whether the account is deleted. Rejects unless the server has had its say. */
const endOnServer = ({ http }: Services, token: string): Promise<boolean> =>
  http.post('/auth/signout', {}, { headers: bearer(token) }).then(
    () => false,
    error =>
      toServerError(error).status === 401
        ? saysDeleted(error)
        : Promise.reject(error),
  );

/** Whether the data has since been opened by another session, which now answers for it. */
const isTakenOver = (services: Services, ended: EndedSession): boolean => {
  const name = ended.data?.database ?? '';
  const last = list(services)
    .filter(({ data }) => data?.database === name)
    .pop();
  return (
    last?.token !== ended.token ||
    services.account?.replica.database === services.databaseOf(name)
  );
};

const settle =
  (ended: EndedSession): StoreThunk<Promise<void>> =>
  async (dispatch, _getState, services) => {
    const { token, data } = ended;
    const isDeleted = ended.isDeleted || (await endOnServer(services, token));
    if (!data || isTakenOver(services, ended)) {
      drop(services, ended);
    } else if (isDeleted) {
      const { user, database } = data;
      releaseDatabase(services.settings, user);
      const copy = new AccountSync(
        { token, user },
        services.databaseOf(database),
        services,
      );
      // Read only to find its waiting photos, so one that cannot be read is erased too.
      await copy.replica.load().catch(() => {});
      await copy.erase();
      drop(services, ended);
      dispatch(accountErased());
    }
  };

export const endedSessionLoop =
  (): StoreThunk<RetryLoop> => (dispatch, _getState, services) =>
    new RetryLoop({
      work: async () => {
        const runs = list(services).map(ended => dispatch(settle(ended)));
        // All end before a failure is told, so that no two runs overlap.
        await Promise.allSettled(runs);
        await Promise.all(runs);
      },
      report: () => {},
      rest: () => null,
      schedule: services.schedule,
    });
