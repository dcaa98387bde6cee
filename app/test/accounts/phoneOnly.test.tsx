// What the browser build never shows: Apple's button, and a phone that denies its photos.

import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';
import {
  appleClaims,
  startAppleKeys,
} from '../../../server/test/support/apple';
import { clientOf } from '../../../server/test/support/client';
import { aGroup } from '../../../server/test/support/records';
import { startServer } from '../../../server/test/support/server';

jest.mock('../../src/device/serverAddress', () => ({ serverAddress: '' }));
jest.mock('../../src/database/adapter', () => ({
  openAdapter: () =>
    jest.requireActual('../../src/database/adapter').openAdapter(':memory:'),
}));
jest.setTimeout(120_000);

const PATIENCE = { timeout: 20_000 };

const performRequest = jest.fn();
NativeModules.RNAppleAuthModule = {
  isSupported: true,
  performRequest,
  addListener() {},
  removeListeners() {},
};
NativeModules.ImagePicker = {
  launchImageLibrary: (_options, answer) => answer({ errorCode: 'permission' }),
};

let apple;
let server;
let App;
let tokenStore;

beforeAll(async () => {
  apple = await startAppleKeys();
  server = await startServer(apple.settings);
  require('../../src/device/serverAddress').serverAddress = server.url;
  App = require('../../App').default;
  ({ tokenStore } = require('../../src/device/tokenStore'));
});

afterEach(() => tokenStore.remove());

afterAll(async () => {
  await server.stop();
  apple.stop();
});

const see = text => screen.findByText(text, {}, PATIENCE);
const tap = async text => fireEvent.press(await see(text));

const tapApple = async (answer: (request) => Promise<object>) => {
  await see('Forgot password?');
  performRequest.mockImplementation(answer);
  const { AppleButton } = require('../../src/device/AppleButton');
  await act(() => screen.UNSAFE_getByType(AppleButton).props.onPress());
};

const appleAgrees = async ({ nonce }) => ({
  identityToken: await apple.sign(appleClaims(nonce)),
  fullName: { givenName: 'Ana', familyName: 'Lima' },
});

/** The API as the user whom the app has signed in. */
const signedInAccount = async () => {
  await see('Create your first group');
  return clientOf(server.url, tokenStore.get());
};

test('Sign in with Apple shows each failure, is silent on backing out, and then signs in', async () => {
  render(<App />);
  await tapApple(() => Promise.reject({ code: '1004' }));
  await see(/did not finish/);
  await tapApple(() => appleAgrees({ nonce: 'from another sign-in' }));
  await see(/could not confirm/);
  await tapApple(() => Promise.reject({ code: '1001' }));
  expect(screen.queryByText(/did not finish|could not confirm/)).toBeNull();

  await tapApple(appleAgrees);
  const account = await signedInAccount();
  expect((await account.get('/me')).body.user.displayName).toBe('Ana Lima');
});

test('denied photos are explained with a way to Settings, and the form still saves', async () => {
  render(<App />);
  await tapApple(appleAgrees);
  const account = await signedInAccount();
  await account.must('POST', '/me/tier', { tier: 'pro' });
  const group = await account.save('groups', aGroup());
  screen.unmount();

  Linking.getInitialURL.mockResolvedValueOnce(
    `leaguemanager://groups/${group.id}/team`,
  );
  render(<App />);
  await tap('Add crest');
  await see(/may not read your photos/);
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Rovers');
  await tap('Save');
  await waitFor(async () => {
    expect((await account.pull()).teams).toMatchObject([
      { name: 'Rovers', crestUrl: null },
    ]);
  }, PATIENCE);
});
