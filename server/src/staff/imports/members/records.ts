import {and, eq, or, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {beneficiaries} from '../../../beneficiaries/beneficiaries.tables';
import type {Transaction} from '../../../database/database';
import {subscriptions} from '../../../subscriptions/subscriptions.tables';
import type {Enrolment} from './enrolment';

const first = alias(subscriptions, 'first');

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
  // The first of a chain names the counter's record, even for a renewal made in the app.
  const person = tx
    .select({
      onSitePersonId: first.onSitePersonId,
      searchName: beneficiaries.searchName,
      birthDate: beneficiaries.birthDate,
    })
    .from(first)
    .innerJoin(
      beneficiaries,
      eq(
        beneficiaries.id,
        sql`coalesce(${first.onSitePersonId}, ${first.beneficiaryId})`,
      ),
    )
    .where(eq(first.id, subscriptions.chainId))
    // Keeps the planner from hashing the whole country's people for each facility.
    .limit(1)
    .as('person');
  return tx
    .select({
      id: subscriptions.id,
      planId: subscriptions.planId,
      slotIds: subscriptions.slotIds,
      startDate: subscriptions.startDate,
      endDate: subscriptions.endDate,
      status: subscriptions.status,
      chainId: subscriptions.chainId,
      onSitePersonId: person.onSitePersonId,
      searchName: person.searchName,
      birthDate: person.birthDate,
    })
    .from(subscriptions)
    .crossJoinLateral(person)
    .where(
      and(
        eq(subscriptions.facilityId, facilityId),
        or(
          sql`${person.searchName} = any(${sql.param(names)})`,
          sql`${subscriptions.id} = any(${sql.param(ids)})`,
        ),
      ),
    );
}
