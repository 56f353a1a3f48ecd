import type { TextInputProps } from 'react-native';

const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const EMAIL_INPUT = {
  ...VERBATIM_INPUT,
  inputMode: 'email',
  autoComplete: 'email',
  // Lets iOS pair the address with a saved password.
  textContentType: 'username',
} satisfies TextInputProps;

export const CURRENT_PASSWORD_INPUT = {
  ...VERBATIM_INPUT,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextInputProps;

export const NEW_PASSWORD_INPUT = {
  ...VERBATIM_INPUT,
  secureTextEntry: true,
  autoComplete: 'new-password',
} satisfies TextInputProps;
