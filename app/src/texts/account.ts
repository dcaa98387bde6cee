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
    erased:
      'Your account was deleted. Its data has been erased from this phone.',
    appleFailed: 'Sign in with Apple did not finish. Try again.',
  },
  renew: {
    title: 'Sign in again',
    intro:
      'Your session has ended. All that you recorded is safe on this phone, and is sent once you sign in.',
    signUp: 'Server lost your account? Create it again',
  },
  signUp: {
    title: 'Create account',
    intro: 'Your groups are kept in your account, on all your phones.',
    name: 'Your name',
    nameHint: 'The other organizers of your groups see it.',
    codeHint: 'Leave it empty to get a new one.',
  },
  code: {
    send: 'Send code',
    held: 'I already have a code',
    label: 'Six-digit code',
    next: 'Continue',
    resend: 'Send a new code',
    resent: 'A new code is on its way. Earlier ones no longer work.',
  },
  confirm: {
    title: 'Confirm your e-mail',
    intro: (email: string): string =>
      `Enter the code that was sent to ${email}. Until then, a forgotten password cannot be reset.`,
    correct: 'Correct the address',
    later: 'Later',
    done: 'Your address is confirmed.',
    addressTitle: 'Your e-mail',
    addressIntro: 'You will sign in with this address from now on.',
    lost: 'Someone else proved that the address you gave is theirs. Give your own before you sign out, or you cannot sign in again.',
  },
  reset: {
    title: 'Reset password',
    intro: 'Enter your e-mail address and we will send it a six-digit code.',
    codeTitle: 'Enter the code',
    codeIntro: (email: string): string =>
      `If ${email} has a confirmed account, a code is on its way to it. If the code is refused, open the link that came with it.`,
    otherAddress: 'Use another address',
    passwordTitle: 'Choose a password',
    passwordIntro: 'Your other phones will ask you to sign in again.',
    newPassword: 'New password',
    save: 'Save and sign in',
    restart: 'Start again',
  },
};
