import type {BeneficiaryChange} from '@douz/domain/contracts/beneficiaries';
import {editedPerson} from '@douz/domain/rules/people';
import {foldText} from '@douz/domain/text/search';
import {eq} from 'drizzle-orm';
import {accounts} from '../accounts/accounts.tables';
import type {Transaction} from '../database/database';
import {onlyRow} from '../database/rows';
import type {Moment} from '../time/network-clock';
import {beneficiaries} from './beneficiaries.tables';
import {ratesHeldBy} from './holdings';
import type {PersonRow} from './person.queries';

/** The holder's edit of a locked person. The account follows its `self` person. */
export async function changePerson(
  tx: Transaction,
  person: PersonRow,
  change: BeneficiaryChange,
  {now, today}: Moment,
): Promise<PersonRow> {
  const {fullName, birthDate, relation} = editedPerson(
    person,
    change,
    await ratesHeldBy(tx, person.id, now),
    today,
  );
  if (relation === 'self' && person.accountId) {
    await tx
      .update(accounts)
      .set({fullName, birthDate})
      .where(eq(accounts.id, person.accountId));
  }
  return onlyRow(
    await tx
      .update(beneficiaries)
      .set({
        fullName,
        searchName: foldText(fullName),
        birthDate,
        relation,
        identityChangedAt: fullName === person.fullName ? undefined : now,
      })
      .where(eq(beneficiaries.id, person.id))
      .returning(),
  );
}
