import { clientOf } from '../support/client';
import { startMailbox } from '../support/mailbox';
import { newEmail } from '../support/members';
import { startServer } from '../support/server';

export const PASSWORD = 'a long enough password';

/** An account as it is right after sign-up. */
export const signUp = async (server, fields = {}) => {
  const { token, user } = await server.nobody.must('POST', '/auth/signup', {
    email: newEmail(),
    password: PASSWORD,
    displayName: 'Sam',
    ...fields,
  });
  return { ...clientOf(server.url, token), user, email: user.email };
};

/** An account made as a user makes it, with its address confirmed where that is asked. */
export const register = async (server, fields = {}) => {
  const account = await signUp(server, fields);
  return server.mailbox
    ? { ...account, user: await server.mailbox.confirm(account) }
    : account;
};

export const signIn = (server, email, password = PASSWORD) =>
  server.nobody.post('/auth/signin', { email, password });

/** One server for the tests of a file, whose mail goes to `server.mailbox`. */
export const serverWithMailbox = (environment = {}) => {
  const server = {};
  beforeAll(async () => {
    const mailbox = await startMailbox();
    const started = await startServer({
      SMTP_URL: mailbox.url,
      ...environment,
    });
    Object.assign(server, started, { mailbox });
  }, 60_000);
  afterAll(async () => {
    await server.stop();
    await server.mailbox.stop();
  }, 60_000);
  return server;
};

/** Moves the clock of the server, which runs in this process, until the test ends. */
export const movableClock = () => {
  const realNow = Date.now;
  let ahead = 0;
  beforeEach(() => {
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ahead);
  });
  afterEach(() => {
    ahead = 0;
    jest.restoreAllMocks();
  });
  return {
    passMinutes: minutes => {
      ahead += minutes * 60_000;
    },
  };
};

export const times = (count, action) =>
  Promise.all(Array.from({ length: count }, (_, index) => action(index)));

/** How many replies have each status. */
export const statusCounts = replies =>
  replies.reduce(
    (counts, { status }) => ({
      ...counts,
      [status]: (counts[status] ?? 0) + 1,
    }),
    {},
  );
