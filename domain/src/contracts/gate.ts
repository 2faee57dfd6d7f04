import * as z from 'zod';
import {scanSchema, scanVerdictSchema} from './access';
import {purchasedSchema} from './catalogue';
import {scopeSchema} from './money';
import {subscriptionSchema} from './subscriptions';
import {lineSchema} from './typed';
import {
  clockTimeSchema,
  idSchema,
  instantSchema,
  localizedSchema,
} from './values';

export const gateActions = [
  'manual_entry',
  'entry_overridden',
  'gate_added',
  'gate_revoked',
] as const;

export const staffScanSchema = scopeSchema.extend(scanSchema.shape);
export type StaffScan = z.infer<typeof staffScanSchema>;

export const manualEntrySchema = staffScanSchema.omit({token: true}).extend({
  subscriptionId: idSchema,
  /** Lets in someone who has already entered, or who is outside their slot. */
  override: z.boolean().optional(),
});
export type ManualEntry = z.infer<typeof manualEntrySchema>;

/** All that a guard is told of a person: no birth date, contact or amount. */
const faceSchema = z.object({
  subscriptionId: idSchema,
  fullName: z.string(),
  age: z.int(),
  photoUrl: z.string().nullable(),
  /** At this facility, and before the scan that is being answered. */
  lastEntryAt: instantSchema.nullable(),
  /** The holder has changed the name or the photo since then. */
  identityChanged: z.boolean(),
});
export type Face = z.infer<typeof faceSchema>;

const entrantSchema = subscriptionSchema
  .pick({
    activity: true,
    plan: true,
    slots: true,
    status: true,
    startDate: true,
    endDate: true,
  })
  .extend(faceSchema.shape);
export type Entrant = z.infer<typeof entrantSchema>;

export const gateVerdictSchema = scanVerdictSchema.extend({
  /** Null for an unreadable card, and for another facility's member. */
  entrant: entrantSchema.nullable(),
});
export type GateVerdict = z.infer<typeof gateVerdictSchema>;

export const entrantMatchesSchema = z.object({
  entrants: z.array(entrantSchema),
  hasMore: z.boolean(),
});
export type EntrantMatches = z.infer<typeof entrantMatchesSchema>;

const rosterSessionSchema = z.object({
  /** The slot's id, or the plan's for free access. */
  id: idSchema,
  activity: purchasedSchema.shape.activity,
  /** Null for free access. */
  hours: z.object({start: clockTimeSchema, end: clockTimeSchema}).nullable(),
  /** Null for a slot, which several plans may share. */
  planNames: localizedSchema.nullable(),
  expected: z.int(),
  entered: z.int(),
});
export type RosterSession = z.infer<typeof rosterSessionSchema>;

export const rosterSchema = z.object({
  /** Why the facility is closed today, if it is. */
  closedFor: localizedSchema.nullable(),
  /** Those that someone holds, by hour, with free access last. */
  sessions: z.array(rosterSessionSchema),
});
export type Roster = z.infer<typeof rosterSchema>;

export const attendeeSchema = faceSchema.extend({
  enteredAt: instantSchema.nullable(),
});
export type Attendee = z.infer<typeof attendeeSchema>;

export const newGateSchema = scopeSchema.extend({name: lineSchema(60)});
export type NewGate = z.infer<typeof newGateSchema>;

export const gateSchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  name: z.string(),
  createdAt: instantSchema,
  revokedAt: instantSchema.nullable(),
});
export type Gate = z.infer<typeof gateSchema>;

/** The only answer that holds the key: the server keeps just its hash. */
export const keyedGateSchema = gateSchema.extend({
  key: z.string(),
  vguangUrl: z.string(),
});
export type KeyedGate = z.infer<typeof keyedGateSchema>;
