import * as z from 'zod';
import {MOST_PASSES} from '../rules/passes';
import {idSchema, instantSchema} from './values';

export const passRequestSchema = z.object({
  count: z.coerce.number().int().min(1).max(MOST_PASSES).default(MOST_PASSES),
});
export type PassRequest = z.infer<typeof passRequestSchema>;

const accessPassSchema = z.object({
  beneficiaryId: idSchema,
  subscriptionId: idSchema,
  token: z.string(),
  /** The start of the token's window. */
  issuedAt: instantSchema,
  expiresAt: instantSchema,
});
export type AccessPass = z.infer<typeof accessPassSchema>;

export const passBatchSchema = z.object({
  serverTime: instantSchema,
  passes: z.array(accessPassSchema),
});
export type PassBatch = z.infer<typeof passBatchSchema>;

/** In the order that the gate checks them. */
export const denialReasons = [
  'invalid_token',
  'token_expired',
  'token_not_yet_valid',
  'not_active',
  'not_started',
  'ended',
  'wrong_facility',
  'facility_closed',
  'outside_slot',
  'already_entered',
] as const;
export type DenialReason = (typeof denialReasons)[number];

const visitResults = ['granted', 'denied'] as const;

export const scanSchema = z.object({
  scanId: z.string('required').regex(/^[ -~]{1,100}$/, 'invalid'),
  token: z.string('required').min(1, 'required').max(4096, 'too_long'),
});
export type Scan = z.infer<typeof scanSchema>;

export const scanVerdictSchema = z.object({
  result: z.enum(visitResults),
  reason: z.enum(denialReasons).optional(),
});
export type ScanVerdict = z.infer<typeof scanVerdictSchema>;

export const visitSchema = z.object({
  id: z.string(),
  subscriptionId: idSchema,
  facilityId: idSchema,
  at: instantSchema,
  result: z.enum(visitResults),
  reason: z.enum(denialReasons).nullable(),
});
export type Visit = z.infer<typeof visitSchema>;
