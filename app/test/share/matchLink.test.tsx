import { act, cleanup, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createLeague } from '../../../server/test/support/league';
import { anEvent, newId } from '../../../server/test/support/records';
import { serverForTests } from '../../../server/test/support/server';

const server = serverForTests();

jest.mock('../../src/device/serverAddress', () => ({ serverAddress: '' }));

const PATIENCE = { timeout: 20_000 };

// The app is never told to stop, so its timers would outlive the test.
const startTimer = globalThis.setTimeout;
const timers = [];
beforeEach(() => {
  globalThis.setTimeout = (...args) =>
    timers[timers.push(startTimer(...args)) - 1];
});
afterEach(async () => {
  await act(async () => cleanup());
  timers.forEach(clearTimeout);
  globalThis.setTimeout = startTimer;
});

test('the phone app opens a link that starts it, and links that arrive while it runs', async () => {
  const owner = await server.signUp();
  const { match, a1 } = await createLeague(owner);
  await owner.save('events', anEvent(match, 'goal', a1));
  require('../../src/device/serverAddress').serverAddress = server.url;
  const App = require('../../App').default;
  const arrive = url =>
    act(() => Linking.addEventListener.mock.lastCall[1]({ url }));

  Linking.getInitialURL.mockResolvedValue(
    `leaguemanager://m/${match.shareToken}`,
  );
  render(<App />);
  await screen.findByRole('img', { name: /^A 1–0 B/ }, PATIENCE);

  arrive(`leaguemanager://m/${newId()}`);
  await screen.findByText('Match unavailable', {}, PATIENCE);

  arrive(`${server.url}/m/${match.shareToken}?fbclid=1`);
  await screen.findByRole('img', { name: /^A 1–0 B/ }, PATIENCE);
  expect(screen.queryByText('Match unavailable')).toBeNull();
}, 120_000);
