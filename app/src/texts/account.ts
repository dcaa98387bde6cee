import { LIMITS } from '@league/rules';

export const accountTexts = {
  email: 'E-mail',
  password: 'Password',
  passwordHint: `At least ${LIMITS.password.min} characters.`,
  signIn: {
    title: 'Sign in',
    intro: 'Record matches, even with no signal.',
    forgot: 'Forgot password?',
    signUp: 'New here? Create an account',
    appleFailed: 'Sign in with Apple did not finish. Try again.',
  },
  renew: {
    title: 'Sign in again',
    intro:
      'Your session has ended. All that you recorded is safe on this phone, and is sent once you sign in.',
  },
  signUp: {
    title: 'Create account',
    intro: 'Your groups are kept in your account, on all your phones.',
    name: 'Your name',
    nameHint: 'The other organizers of your groups see it.',
  },
  reset: {
    title: 'Reset password',
    intro: 'Enter your e-mail address and we will send it a six-digit code.',
    send: 'Send code',
    codeTitle: 'Enter the code',
    codeIntro: (email: string): string =>
      `If ${email} has an account, a code is on its way to it.`,
    code: 'Six-digit code',
    next: 'Continue',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Earlier ones no longer work.',
    otherAddress: 'Use another address',
    passwordTitle: 'Choose a password',
    passwordIntro: 'Your other phones will ask you to sign in again.',
    newPassword: 'New password',
    save: 'Save and sign in',
    restart: 'Start again',
  },
};
