const performRequest = jest.fn();

const load = nativeModule => {
  jest.resetModules();
  require('react-native').NativeModules.RNAppleAuthModule = nativeModule;
  return require('../../src/device/appleSignIn').appleSignIn;
};

const onIos = () =>
  load({
    isSupported: true,
    performRequest,
    addListener() {},
    removeListeners() {},
  });

test('it is offered only where the phone has it', () => {
  expect(load(undefined).isAvailable).toBe(false);
  expect(onIos().isAvailable).toBe(true);
});

test.each([
  [{ givenName: 'Ana', familyName: 'Souza' }, 'Ana Souza'],
  [{ givenName: 'Ana', familyName: null }, 'Ana'],
  [{ givenName: null, familyName: null }, undefined],
  [null, undefined],
])(
  'the name %j comes with the token, the code and the raw nonce',
  async (fullName, displayName) => {
    const fromApple = { identityToken: 'jwt', authorizationCode: 'code' };
    performRequest.mockResolvedValue({ ...fromApple, fullName });
    const credential = await onIos().request();
    const { nonce } = performRequest.mock.lastCall[0];
    expect(nonce).toHaveLength(22);
    expect(credential).toEqual({ ...fromApple, nonce, displayName });
  },
);

test('backing out is no error, and a failure is one', async () => {
  performRequest.mockRejectedValue({ code: '1001' });
  expect(await onIos().request()).toBeNull();
  performRequest.mockRejectedValue({ code: '1004' });
  await expect(onIos().request()).rejects.toEqual({ code: '1004' });
  performRequest.mockResolvedValue({ identityToken: null });
  await expect(onIos().request()).rejects.toThrow('no identity token');
});
