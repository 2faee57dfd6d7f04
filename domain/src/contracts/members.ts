import * as z from 'zod';
import {visitSchema} from './access';
import {voucherSchema} from './counter';
import {scopeSchema} from './money';
import {subscriptionSchema} from './subscriptions';
import {fullNameSchema, lineSchema, phoneSchema} from './typed';
import {calendarDateSchema, idSchema} from './values';

export const memberActions = [
  'member_name_corrected',
  'member_birth_date_corrected',
  'member_phone_corrected',
  'member_photo_set',
  'member_photo_removed',
] as const;
export type MemberAction = (typeof memberActions)[number];

export const memberSearchSchema = scopeSchema.extend({
  /** Words of a name in any order, a whole phone number, or a reference. */
  text: lineSchema(100).min(2, 'invalid_name'),
});
export type MemberSearch = z.infer<typeof memberSearchSchema>;

const memberSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  birthDate: calendarDateSchema,
  /** Needs the bearer token, and changes with the photo. */
  photoUrl: z.string().nullable(),
  /** Who has the card in the app. */
  holder: z.object({fullName: z.string(), phone: z.string()}).nullable(),
  /** What the counter recorded. The family's edits in the app never change it. */
  onSite: z
    .object({
      fullName: z.string(),
      birthDate: calendarDateSchema,
      phone: z.string().nullable(),
    })
    .nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const MOST_MEMBERS_FOUND = 25;

const memberMatchSchema = memberSchema.extend({
  /** The running one if there is one, else the latest. */
  subscription: subscriptionSchema,
});
export type MemberMatch = z.infer<typeof memberMatchSchema>;

export const memberMatchesSchema = z.object({
  members: z.array(memberMatchSchema),
  /** Others match too, and only a narrower search shows them. */
  hasMore: z.boolean(),
});
export type MemberMatches = z.infer<typeof memberMatchesSchema>;

/** What the caller's facility knows of a member. Lists are newest first. */
export const memberRecordSchema = memberSchema.extend({
  subscriptions: z.array(subscriptionSchema),
  visits: z.array(visitSchema),
  vouchers: z.array(voucherSchema),
  /** The codes that the counter can still collect, by order id. */
  paymentCodes: z.record(z.string(), z.string()),
});
export type MemberRecord = z.infer<typeof memberRecordSchema>;

export const memberCorrectionSchema = z
  .object({
    fullName: fullNameSchema,
    birthDate: calendarDateSchema,
    /** The number given on site. A holder changes their own in the app. */
    phone: phoneSchema.nullable(),
  })
  .partial();
export type MemberCorrection = z.infer<typeof memberCorrectionSchema>;
