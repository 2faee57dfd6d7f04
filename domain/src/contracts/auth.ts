import * as z from 'zod';
import {accountSchema} from './account';
import {
  contactSchema,
  emailSchema,
  fullNameSchema,
  givenPasswordSchema,
  newPasswordSchema,
  oneTimeCodeSchema,
  phoneSchema,
} from './typed';
import {calendarDateSchema, idSchema, languageSchema} from './values';

export const newAccountSchema = z.object({
  fullName: fullNameSchema,
  email: emailSchema,
  phone: phoneSchema,
  birthDate: calendarDateSchema,
  password: newPasswordSchema,
  language: languageSchema.optional(),
});
export type NewAccount = z.infer<typeof newAccountSchema>;

export const credentialsSchema = z.object({
  identifier: contactSchema,
  password: givenPasswordSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const codeRequestSchema = z.object({identifier: contactSchema});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const challengeSchema = z.object({challengeId: idSchema});
export type Challenge = z.infer<typeof challengeSchema>;

export const codeAnswerSchema = challengeSchema.extend({
  code: oneTimeCodeSchema,
});
export type CodeAnswer = z.infer<typeof codeAnswerSchema>;

export const passwordResetSchema = codeAnswerSchema.extend({
  password: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const signedInSchema = z.object({
  token: z.string(),
  account: accountSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;
