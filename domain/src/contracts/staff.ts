import * as z from 'zod';
import {
  emailSchema,
  fullNameSchema,
  givenPasswordSchema,
  newPasswordSchema,
} from './typed';
import {idSchema, languageSchema, localizedSchema} from './values';

export const staffRoles = ['cashier', 'guard', 'manager', 'admin'] as const;
export type StaffRole = (typeof staffRoles)[number];

export const staffActions = [
  'admin_created',
  'staff_invited',
  'staff_changed',
  'staff_reset',
  'staff_disabled',
  'staff_enabled',
  'password_set',
] as const;

export const staffMemberSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  email: z.string(),
  role: z.enum(staffRoles),
  /** Null for an administrator. */
  facilityId: idSchema.nullable(),
  language: languageSchema,
  /** `invited` lasts until a password is chosen, after a reset too. */
  status: z.enum(['invited', 'active', 'disabled']),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffCredentialsSchema = z.object({
  email: emailSchema,
  password: givenPasswordSchema,
});
export type StaffCredentials = z.infer<typeof staffCredentialsSchema>;

export const staffSessionSchema = z.object({
  token: z.string(),
  staff: staffMemberSchema,
});
export type StaffSession = z.infer<typeof staffSessionSchema>;

export const forgottenPasswordSchema = z.object({email: emailSchema});
export type ForgottenPassword = z.infer<typeof forgottenPasswordSchema>;

/** The secret of an e-mailed link, which follows the `#` of PASSWORD_PAGE. */
export const passwordLinkSchema = z.object({
  secret: z.string('required').max(200, 'too_long'),
});
export type PasswordLink = z.infer<typeof passwordLinkSchema>;
export const PASSWORD_PAGE = '/set-password';

export const linkHolderSchema = staffMemberSchema.pick({
  fullName: true,
  email: true,
  language: true,
});
export type LinkHolder = z.infer<typeof linkHolderSchema>;

export const passwordChoiceSchema = passwordLinkSchema.extend({
  password: newPasswordSchema,
});
export type PasswordChoice = z.infer<typeof passwordChoiceSchema>;

export const ownSettingsSchema = z.strictObject({language: languageSchema});
export type OwnSettings = z.infer<typeof ownSettingsSchema>;

export const staffDetailsSchema = z
  .object({
    fullName: fullNameSchema,
    email: emailSchema,
    role: z.enum(staffRoles, 'required'),
    /** Ignored for an administrator. */
    facilityId: idSchema.nullable().default(null),
    language: languageSchema.default('fr'),
  })
  .refine(({role, facilityId}) => role === 'admin' || facilityId !== null, {
    path: ['facilityId'],
    error: 'required',
  })
  .overwrite(details =>
    details.role === 'admin' ? {...details, facilityId: null} : details,
  );
export type StaffDetails = z.infer<typeof staffDetailsSchema>;

/** A facility that the caller may work at. */
export const workplaceSchema = z.object({
  id: idSchema,
  names: localizedSchema,
  cityNames: localizedSchema,
  archived: z.boolean(),
});
export type Workplace = z.infer<typeof workplaceSchema>;
