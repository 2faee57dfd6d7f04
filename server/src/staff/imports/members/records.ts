import {and, eq, or, sql} from 'drizzle-orm';
import {beneficiaries} from '../../../beneficiaries/beneficiaries.tables';
import type {Transaction} from '../../../database/database';
import {subscriptions} from '../../../subscriptions/subscriptions.tables';
import type {Enrolment} from './enrolment';

/** A subscription that a person has, in the database or from an earlier row. */
export type MemberRecord = Awaited<ReturnType<typeof readRecords>>[number];

/** What these people already have at their facility, bought on site or in the app. */
export function readRecords(
  tx: Transaction,
  facilityId: string,
  enrolments: readonly Enrolment[],
) {
  const names = enrolments.map(({searchName}) => searchName);
  const ids = enrolments.map(({id}) => id);
  const {
    id,
    planId,
    slotIds,
    startDate,
    endDate,
    status,
    chainId,
    beneficiaryId,
    onSitePersonId,
  } = subscriptions;
  const {searchName, birthDate} = beneficiaries;
  return tx
    .select({
      id,
      planId,
      slotIds,
      startDate,
      endDate,
      status,
      chainId,
      beneficiaryId,
      onSitePersonId,
      searchName,
      birthDate,
    })
    .from(subscriptions)
    .innerJoin(
      beneficiaries,
      eq(beneficiaries.id, sql`coalesce(${onSitePersonId}, ${beneficiaryId})`),
    )
    .where(
      and(
        eq(subscriptions.facilityId, facilityId),
        or(
          sql`${searchName} = any(${sql.param(names)})`,
          sql`${id} = any(${sql.param(ids)})`,
        ),
      ),
    );
}
