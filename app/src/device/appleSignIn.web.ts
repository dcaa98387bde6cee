import type { AppleSignIn } from './types';

export const appleSignIn: AppleSignIn = {
  isAvailable: false,
  request: () => Promise.reject(new Error('Sign in with Apple needs iOS.')),
};
