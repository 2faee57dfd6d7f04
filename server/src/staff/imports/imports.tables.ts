import type {
  ImportKind,
  ImportReport,
  ImportRequest,
  ImportStatus,
} from '@douz/domain/contracts/imports';
import {jsonb, pgTable, smallint, text, uuid} from 'drizzle-orm/pg-core';
import {instant, primaryId} from '../../database/columns';
import {staff} from '../staff.tables';

/** The state of each import, so that any server process can tell it. The file is not kept. */
export const imports = pgTable('imports', {
  id: primaryId(),
  staffId: uuid()
    .notNull()
    .references(() => staff.id),
  /** The manager's facility; null for an administrator's import. */
  facilityId: uuid(),
  kind: text().$type<ImportKind>().notNull(),
  mode: text().$type<ImportRequest['mode']>().notNull(),
  fileName: text().notNull(),
  status: text().$type<ImportStatus>().notNull().default('running'),
  percent: smallint().notNull().default(0),
  report: jsonb().$type<ImportReport>(),
  /** The file's members by facility, with those that were already there. */
  subscriptionIds: uuid().array(),
  createdAt: instant().notNull(),
  /** A running import that falls silent has lost its server process. */
  heardAt: instant().notNull(),
});
