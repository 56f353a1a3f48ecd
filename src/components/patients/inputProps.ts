import { Platform } from 'react-native';
import type { TextInputProps } from 'react-native';

/** For another person's name: the phone neither corrects it nor offers the nurse's own. */
export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;

/** For numbers that may hold a letter. Both keyboards open with their digits in view. */
export const IDENTIFIER_INPUT_PROPS = {
  keyboardType:
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;
