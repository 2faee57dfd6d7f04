import * as z from 'zod';
import {counterActions} from './counter';
import {gateActions} from './gate';
import {importActions} from './imports';
import {catalogueActions} from './managed-catalogue';
import {memberActions} from './members';
import {moneyActions, scopeSchema} from './money';
import {staffActions, staffRoles} from './staff';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  localizedSchema,
} from './values';

/** Every change that staff can make, by the topic that the log filters on. */
export const actionsByTopic = {
  counter: counterActions,
  members: memberActions,
  gate: gateActions,
  catalogue: catalogueActions,
  import: importActions,
  money: moneyActions,
  staff: staffActions,
} as const;
export type AuditTopic = keyof typeof actionsByTopic;
export type AuditAction = (typeof actionsByTopic)[AuditTopic][number];

export const auditTopics = Object.keys(actionsByTopic) as AuditTopic[];

const auditFactsSchema = z.object({
  /** A reference, a number or a catalogue name; never a member's name. */
  label: z.union([z.string(), localizedSchema]).optional(),
  /** In MAD. */
  amount: z.number().optional(),
  count: z.int().optional(),
  role: z.enum(staffRoles).optional(),
});
export type AuditFacts = z.infer<typeof auditFactsSchema>;

const auditEntrySchema = auditFactsSchema.extend({
  id: z.int(),
  at: instantSchema,
  /** Null for a command run on the server. */
  author: z.object({id: idSchema, fullName: z.string()}).nullable(),
  action: z.enum(Object.values(actionsByTopic).flat()),
  subjectId: idSchema.nullable(),
  /** Null for a change to the whole network, or a facility since deleted. */
  facilityNames: localizedSchema.nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditQuerySchema = scopeSchema.extend({
  staffId: idSchema.optional(),
  topic: z.enum(auditTopics).optional(),
  startDate: calendarDateSchema.optional(),
  endDate: calendarDateSchema.optional(),
  /** The `next` of the page before. */
  before: z.coerce.number().int().positive().optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

export const auditExtractSchema = z.object({
  /** Newest first. */
  entries: z.array(auditEntrySchema),
  next: z.int().nullable(),
});
export type AuditExtract = z.infer<typeof auditExtractSchema>;
