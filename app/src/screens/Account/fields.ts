import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { accountTexts } from '../../texts/account';

/** What a `TextField` needs for the phone to offer the right keys and saved passwords. */
export const EMAIL_FIELD = {
  name: 'email',
  label: accountTexts.email,
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  enterKeyHint: 'next',
} as const;

export const PASSWORD_FIELD = {
  name: 'password',
  label: accountTexts.password,
  icon: KeyRound,
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  enterKeyHint: 'go',
} as const;

export const NEW_PASSWORD_FIELD = {
  ...PASSWORD_FIELD,
  autoComplete: 'new-password',
  hint: accountTexts.passwordHint,
} as const;

export const CODE_FIELD = {
  name: 'code',
  label: accountTexts.code.label,
  icon: Hash,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;

/** Checks as the user types, but lets them finish an address before calling it wrong. */
export const AS_YOU_TYPE = { mode: 'onChange', delayError: 1000 } as const;
