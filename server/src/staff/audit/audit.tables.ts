import type {AuditAction, AuditFacts} from '@douz/domain/contracts/audit';
import {bigint, index, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../../database/columns';
import {staff} from '../staff.tables';

/**
 * A trigger refuses every change to an entry. So none may hold a member's name,
 * e-mail or phone, which must vanish with a deleted account.
 */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    /** Null for a command run on the server. */
    staffId: uuid().references(() => staff.id),
    action: text().$type<AuditAction>().notNull(),
    // No foreign keys: an entry outlives what it is about.
    facilityId: uuid(),
    subjectId: uuid(),
    facts: jsonb().$type<AuditFacts>().notNull(),
  },
  table => [
    index('audit_entries_at').on(table.at),
    index('audit_entries_action').on(table.action),
    index('audit_entries_facility').on(table.facilityId, table.id),
    index('audit_entries_staff').on(table.staffId, table.id),
  ],
);
