import type {AuditAction, AuditFacts} from '@douz/domain/contracts/audit';
import type {Instant} from '@douz/domain/rules/time';
import type {Transaction} from '../../database/database';
import {auditEntries} from './audit.tables';

export interface AuditedChange extends AuditFacts {
  /** Null for a command run on the server. */
  by: {id: string} | null;
  at: Instant;
  action: AuditAction;
  /** Whose manager may read the entry. Null keeps it to administrators. */
  facilityId: string | null;
  subjectId?: string;
}

/** Takes the change's own transaction, so that neither exists without the other. */
export async function recordAudit(
  tx: Transaction,
  {by, at, action, facilityId, subjectId, ...change}: AuditedChange,
): Promise<void> {
  const {label, amount, count, role} = change;
  await tx.insert(auditEntries).values({
    staffId: by?.id,
    at,
    action,
    facilityId,
    subjectId,
    facts: {label, amount, count, role},
  });
}
