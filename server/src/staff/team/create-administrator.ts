import {staffDetailsSchema} from '@douz/domain/contracts/staff';
import {parseInput} from '@douz/domain/failures/fields';
import type {Database} from '../../database/database';
import {onlyRow} from '../../database/rows';
import {recordAudit} from '../audit/record-audit';
import {staff} from '../staff.tables';
import {issueLink, type LinkTerms} from './password-links';
import {endAccess} from './staff.queries';

/**
 * Makes an administrator, and gives the link at which they choose a password.
 * For a known address it does so afresh, which lets a locked-out network back in.
 */
export async function createAdministrator(
  db: Database,
  typed: {fullName?: string; email?: string; language?: string},
  terms: LinkTerms,
): Promise<string> {
  const details = parseInput(staffDetailsSchema, {...typed, role: 'admin'});
  const fresh = {...details, passwordHash: null, disabledAt: null};
  return db.transaction(async tx => {
    const admin = onlyRow(
      await tx
        .insert(staff)
        .values({...fresh, createdAt: terms.now})
        .onConflictDoUpdate({target: staff.email, set: fresh})
        .returning(),
    );
    await endAccess(tx, admin.id);
    await recordAudit(tx, {
      by: null,
      at: terms.now,
      action: 'admin_created',
      facilityId: null,
      subjectId: admin.id,
      label: admin.fullName,
    });
    return issueLink(tx, admin, terms);
  });
}
