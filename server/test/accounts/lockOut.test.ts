import { clientOf } from '../support/client';
import {
  movableClock,
  PASSWORD,
  register,
  serverWithMailbox,
  statusCounts,
  times,
} from './support';

const server = serverWithMailbox({ TRUST_PROXY: '127.0.0.1' });
const clock = movableClock();

const NEW_PASSWORD = 'a brand new password';

/** Posts as the proxy would for a caller on that numbered network. */
const from = (network, path, body) =>
  server.nobody.send('POST', path, body, {
    'x-forwarded-for': `192.0.2.${network}`,
  });

const guess = (network, email, password = 'a wrong guess') =>
  from(network, '/auth/signin', { email, password });

const tokenOf = letter => /\/reset\/(\w+)/.exec(letter.text)[1];

const nextToken = async email => {
  await from(1, '/auth/reset', { email });
  return tokenOf(await server.mailbox.nextFor(email));
};

const useLink = (token, password = NEW_PASSWORD) =>
  from(1, `/auth/reset/${token}`, { password });

/** All that a stranger may try at this moment. Gives the letters that it brought the owner. */
const strangersRound = async (network, email) => {
  const letters = [];
  await times(5, () => guess(network, email));
  while ((await from(network, '/auth/reset', { email })).status === 200) {
    letters.push(await server.mailbox.nextFor(email));
  }
  const code = letters.at(-1).text.includes('000000') ? '000001' : '000000';
  await times(5, () => from(network, '/auth/reset', { email, code }));
  return letters;
};

test("the last letter's link lets the owner in when a stranger has used up every password, request and try", async () => {
  const { email, user } = await register(server);
  let letters;
  for (const wait of [0, 1, 2, 4, 8, 16, 32, 60]) {
    clock.passMinutes(wait);
    letters = await strangersRound(1, email);
  }
  clock.passMinutes(59);
  const [code] = /\d{6}/.exec(letters[0].text);
  const asking = await from(1, '/auth/reset', { email });
  expect([
    (await guess(1, email, PASSWORD)).status,
    (await from(1, '/auth/reset', { email, code })).status,
    asking.status,
  ]).toEqual([429, 422, 429]);
  expect(asking.body.message).toContain('link in the last e-mail');

  // The stranger's next round does not take the link from under the owner.
  clock.passMinutes(1);
  await strangersRound(1, email);
  const { token } = (await useLink(tokenOf(letters[0]))).body;
  const me = await clientOf(server.url, token).get('/me');
  expect(me.body.user).toEqual(user);
});

test('a day of guesses from one network never slows the password from another', async () => {
  const { email } = await register(server);
  const replies = await times(5, () => guess(2, email));
  for (const wait of [1, 2, 4, 8, 16, 32, ...Array(22).fill(60)]) {
    clock.passMinutes(wait);
    replies.push(...(await times(2, () => guess(2, email))));
  }
  expect(statusCounts(replies)).toEqual({ 401: 33, 429: 28 });
  expect((await guess(1, email, PASSWORD)).status).toBe(200);
  expect((await guess(2, email)).status).toBe(429);
});

test('guesses from many networks are slowed together after 100 in a day', async () => {
  const { email } = await register(server);
  clock.passMinutes(1440 - ((Date.now() / 60_000) % 1440) + 1);
  const replies = await times(105, network => guess(network, email));
  expect(statusCounts(replies)).toEqual({ 401: 100, 429: 5 });
  expect((await useLink(await nextToken(email))).status).toBe(200);
  expect((await guess(1, email, NEW_PASSWORD)).status).toBe(200);
});

describe("a reset's link", () => {
  test('is not spent by its page or a short password, works once, and ends sessions and other links', async () => {
    const account = await register(server);
    const other = await nextToken(account.email);
    const token = await nextToken(account.email);
    const page = await server.nobody.must('GET', `/reset/${token}`);
    expect(page).toContain(`href="leaguemanager://reset/${token}"`);
    expect((await useLink(token, 'short')).status).toBe(400);

    const replies = await times(2, () => useLink(token));
    expect(statusCounts(replies)).toEqual({ 200: 1, 422: 1 });
    expect((await useLink(other)).body.code).toBe('wrong_link');
    expect((await account.get('/me')).status).toBe(401);
  });

  test.each([
    [119, 200],
    [120, 422],
  ])('gives after %i minutes %i', async (minutes, status) => {
    const token = await nextToken((await register(server)).email);
    clock.passMinutes(minutes);
    expect((await useLink(token)).status).toBe(status);
  });
});
