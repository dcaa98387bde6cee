import { randomId } from '../../src/device/randomId';
import { settingsStore } from '../../src/device/settingsStore';
import { tokenStore } from '../../src/device/tokenStore';

// MMKV's compiled half is a set of global functions.
const mmkv = globalThis as any;

afterEach(() => jest.restoreAllMocks());

test('an id is 22 letters and digits, and never comes from Math.random', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const ids = Array.from({ length: 500 }, randomId);
  expect(new Set(ids).size).toBe(500);
  expect(ids.filter(id => !/^[A-Za-z0-9]{22}$/.test(id))).toEqual([]);
  expect(new Set(ids.join('')).size).toBe(62);
});

test('a setting is kept until it is removed', () => {
  expect(settingsStore.get('tier')).toBeNull();
  settingsStore.set('tier', 'pro');
  expect(settingsStore.get('tier')).toBe('pro');
  settingsStore.remove('tier');
  expect(settingsStore.get('tier')).toBeNull();
});

test('the token is stored under a secure key that goes to the keychain', () => {
  const keychain = jest.spyOn(mmkv, 'setSecureKey');
  const opened = jest.spyOn(mmkv, 'setupMMKVInstance');
  const written = jest.spyOn(mmkv, 'setStringMMKV');
  tokenStore.set('secret');

  const [[, key]] = keychain.mock.calls;
  const [, , vault] = written.mock.calls.find(
    ([, value]) => value === 'secret',
  );
  expect(key).toMatch(/^[A-Za-z0-9]{22}$/);
  expect(opened.mock.calls.find(([id]) => id === vault)[2]).toBe(key);
  expect(tokenStore.get()).toBe('secret');

  tokenStore.remove();
  expect(tokenStore.get()).toBeNull();
  expect(mmkv.getStringMMKV('token', vault)).toBeNull();
});

test('a restored phone without the key is signed out, and can sign in again', () => {
  const keychain = jest.spyOn(mmkv, 'setSecureKey');
  tokenStore.set('before the restore');
  mmkv.removeSecureKey(keychain.mock.calls[0][0]);
  // A store that could not be opened answers undefined.
  const lost = settingsStore.get('tokenVault');
  const { getStringMMKV } = mmkv;
  jest
    .spyOn(mmkv, 'getStringMMKV')
    .mockImplementation((key, id) =>
      id === lost ? undefined : getStringMMKV(key, id),
    );

  expect(tokenStore.get()).toBeNull();
  tokenStore.set('after');
  expect(tokenStore.get()).toBe('after');
});
