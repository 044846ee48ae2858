/** The keyboard and autofill settings of the account inputs. */
import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
  placeholder: 'name@example.com',
} as const satisfies TextInputProps;

export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'name',
  placeholder: 'What others will see',
} as const satisfies TextInputProps;
