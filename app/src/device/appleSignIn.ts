import { appleAuth } from '@invertase/react-native-apple-authentication';
import { randomId } from './randomId';
import type { AppleCredential, AppleSignIn } from './types';

async function askApple(): Promise<AppleCredential> {
  // The library gives Apple the nonce's SHA-256, and the server checks it against this one.
  const nonce = randomId();
  const { identityToken, authorizationCode, fullName } =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      nonce,
    });
  if (!identityToken) {
    throw new Error('Apple gave no identity token.');
  }
  // Apple gives the name on the first sign-in only.
  const name = [fullName?.givenName, fullName?.familyName].join(' ').trim();
  return {
    identityToken,
    authorizationCode,
    nonce,
    displayName: name || undefined,
  };
}

export const appleSignIn: AppleSignIn = {
  isAvailable: appleAuth.isSupported,
  request: () =>
    askApple().catch((error: { code?: string }) =>
      error.code === appleAuth.Error.CANCELED ? null : Promise.reject(error),
    ),
};
