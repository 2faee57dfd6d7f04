import * as z from 'zod';
import {
  contactSchema,
  fullNameSchema,
  givenPasswordSchema,
  newPasswordSchema,
  phoneSchema,
} from './typed';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  languageSchema,
} from './values';

export const themes = ['system', 'light', 'dark'] as const;
export type Theme = (typeof themes)[number];

export const accountSchema = z.object({
  id: idSchema,
  authUid: z.string(),
  fullName: z.string(),
  email: z.string(),
  phone: z.string(),
  phoneConfirmed: z.boolean(),
  birthDate: calendarDateSchema,
  theme: z.enum(themes),
  language: languageSchema,
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

/** A phone set here is unconfirmed. The e-mail changes only with a code. */
export const accountChangeSchema = z
  .strictObject({
    fullName: fullNameSchema,
    birthDate: calendarDateSchema,
    phone: phoneSchema,
    theme: z.enum(themes),
    language: languageSchema,
  })
  .partial();
export type AccountChange = z.infer<typeof accountChangeSchema>;

export const contactChangeSchema = z.object({
  identifier: contactSchema,
  password: givenPasswordSchema,
});
export type ContactChange = z.infer<typeof contactChangeSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: givenPasswordSchema,
  password: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const reauthenticationSchema = z.object({password: givenPasswordSchema});
export type Reauthentication = z.infer<typeof reauthenticationSchema>;
