import type { TextFieldProps } from '../../../ui/fields';

export const EMAIL_INPUT_PROPS = {
  label: 'Email',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;
