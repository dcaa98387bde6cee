import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

// The real library, over a stand-in for its compiled half.
jest.unmock('@react-native-community/netinfo');
NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
};
const fetched = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('No network in this test'));
const { connection } = require('../../src/device/connection');

const report = (type, isConnected) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type,
    isConnected,
  });

test('it tells of each loss and return of the network, and asks no host', async () => {
  await new Promise(setImmediate);
  const heard = [];
  const stop = connection.subscribe(online => heard.push(online));
  report('cellular', true);
  report('none', false);
  expect(connection.isOnline()).toBe(false);
  report('unknown', null);
  report('wifi', true);
  stop();
  report('none', false);

  expect(heard).toEqual([false, true]);
  expect(fetched).not.toHaveBeenCalled();
});

test('it tells of a return to the app', () => {
  const returned = jest.fn();
  connection.onForeground(returned);
  const [, change] = jest.mocked(AppState.addEventListener).mock.lastCall;
  ['inactive', 'background', 'active'].forEach(state => change(state));
  expect(returned).toHaveBeenCalledTimes(1);
});
