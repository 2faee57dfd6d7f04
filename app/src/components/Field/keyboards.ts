import type {BareInputProps} from './BareInput';

const verbatim = {
  ltr: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** The keypad and autofill hint for each kind of answer. */
export const keyboards = {
  name: {autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name'},
  email: {...verbatim, inputMode: 'email', autoComplete: 'email'},
  phone: {...verbatim, inputMode: 'tel', autoComplete: 'tel'},
  contact: {...verbatim, inputMode: 'email', autoComplete: 'username'},
} satisfies Record<string, BareInputProps>;
