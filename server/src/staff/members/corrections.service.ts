import type {
  MemberAction,
  MemberCorrection,
} from '@douz/domain/contracts/members';
import {invalidField} from '@douz/domain/failures/fields';
import {Injectable} from '@nestjs/common';
import {eq, inArray} from 'drizzle-orm';
import {lockAccountIfAny} from '../../accounts/lock-account';
import {beneficiaries} from '../../beneficiaries/beneficiaries.tables';
import {changePerson} from '../../beneficiaries/change-person';
import type {PersonRow} from '../../beneficiaries/person.queries';
import {preparePhoto, storePhoto} from '../../beneficiaries/photos';
import {Database, type Transaction} from '../../database/database';
import {NetworkClock} from '../../time/network-clock';
import {recordAudit} from '../audit/record-audit';
import {scoped} from '../scope';
import type {StaffCaller} from '../staff-caller';
import {memberFile, type MemberFile} from './subscriber.queries';

/** Changes one locked record, and tells what it changed. */
type Amendment = (
  tx: Transaction,
  record: PersonRow,
) => Promise<MemberAction[]>;

const ACTION_BY_FIELD = [
  ['fullName', 'member_name_corrected'],
  ['birthDate', 'member_birth_date_corrected'],
  ['phone', 'member_phone_corrected'],
] as const;

@Injectable()
export class CorrectionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  async correct(
    by: StaffCaller,
    id: string,
    correction: MemberCorrection,
  ): Promise<void> {
    const file = await memberFile(this.db, id, scoped(by, {}));
    if (correction.phone && !file.onSite) {
      throw invalidField('phone', 'invalid');
    }
    await this.amend(by, file, async (tx, record) => {
      const {phone = record.phone} = record.accountId ? {} : correction;
      const after = {
        ...(await changePerson(tx, record, correction, this.clock.read())),
        phone,
      };
      await tx
        .update(beneficiaries)
        // The guard is warned of the holder's changes, not of a colleague's.
        .set({phone, identityChangedAt: record.identityChangedAt})
        .where(eq(beneficiaries.id, record.id));
      return ACTION_BY_FIELD.flatMap(([field, action]) =>
        after[field] === record[field] ? [] : action,
      );
    });
  }

  /** Null removes the photo. */
  async setPhoto(
    by: StaffCaller,
    id: string,
    base64: string | null,
  ): Promise<void> {
    const file = await memberFile(this.db, id, scoped(by, {}));
    const jpeg = base64 ? await preparePhoto(base64) : null;
    await this.amend(by, file, async (tx, record) => {
      await storePhoto(tx, record.id, jpeg, this.clock.now());
      if (jpeg) {
        return ['member_photo_set'];
      }
      return record.photoSetAt ? ['member_photo_removed'] : [];
    });
  }

  /**
   * A linked person has two records. The card shows the family's, and the
   * counter's comes back if the account is deleted, so both are put right.
   */
  private amend(
    by: StaffCaller,
    {person, onSite, subscription}: MemberFile,
    amendment: Amendment,
  ): Promise<void> {
    return this.db.transaction(async tx => {
      await lockAccountIfAny(tx, person.accountId);
      const records = await tx
        .select()
        .from(beneficiaries)
        .where(inArray(beneficiaries.id, [person.id, (onSite ?? person).id]))
        .orderBy(beneficiaries.id)
        .for('no key update');
      const actions: MemberAction[] = [];
      for (const record of records) {
        actions.push(...(await amendment(tx, record)));
      }
      for (const action of new Set(actions)) {
        await recordAudit(tx, {
          by,
          at: this.clock.now(),
          action,
          facilityId: subscription.facilityId,
          subjectId: subscription.id,
          label: subscription.reference,
        });
      }
    });
  }
}
