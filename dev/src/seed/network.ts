import {randomUUID} from 'node:crypto';
import {ageOn} from '@douz/domain/rules/calendar';
import {toCentimes} from '@douz/domain/rules/money';
import {
  dayEnd,
  dayStart,
  type Instant,
  type Zone,
} from '@douz/domain/rules/time';
import {foldText} from '@douz/domain/text/search';
import {gates} from '@douz/server/access/access.tables';
import {beneficiaries} from '@douz/server/beneficiaries/beneficiaries.tables';
import * as catalogue from '@douz/server/catalogue/catalogue.tables';
import type {Transaction} from '@douz/server/database/database';
import {fingerprintOf} from '@douz/server/secrets/bearer-secrets';
import {staff} from '@douz/server/staff/staff.tables';
import {subscriptions} from '@douz/server/subscriptions/subscriptions.tables';
import type {SampleNetwork} from '../sample/network';
import type {OnSiteMember} from '../sample/on-site-members';
import * as sample from '../sample/staff';

export async function insertCatalogue(
  tx: Transaction,
  network: SampleNetwork,
): Promise<void> {
  const {activities, facilities, plans, promotions} = network;
  const closures = facilities.flatMap(facility =>
    facility.closures.map(closure => ({...closure, facilityId: facility.id})),
  );
  const offered = plans.flatMap(({id: planId, facilityId, activityId, slots}) =>
    slots.map(slot => ({
      ...slot,
      slotId: slot.id,
      planId,
      facilityId,
      activityId,
    })),
  );
  const slots = new Map(offered.map(slot => [slot.id, slot]));

  await tx.insert(catalogue.activities).values(activities);
  await tx.insert(catalogue.facilities).values(facilities);
  await tx.insert(catalogue.closures).values(closures);
  await tx.insert(catalogue.plans).values(plans);
  await tx.insert(catalogue.slots).values([...slots.values()]);
  await tx.insert(catalogue.planSlots).values(offered);
  await tx.insert(catalogue.promotions).values(promotions);
}

export async function insertOnSiteMembers(
  tx: Transaction,
  members: readonly OnSiteMember[],
  zone: Zone,
): Promise<void> {
  const people = members.map(member => ({
    ...member,
    id: randomUUID(),
    searchName: foldText(member.fullName),
    relation: 'other' as const,
    createdAt: dayStart(member.startDate, zone),
  }));
  const registrations = people.map(person => {
    const id = randomUUID();
    return {
      ...person,
      id,
      chainId: id,
      beneficiaryId: person.id,
      onSitePersonId: person.id,
      status: 'active' as const,
      heldUntil: dayEnd(person.endDate, zone),
      age: ageOn(person.birthDate, person.pricedOn),
      price: toCentimes(person.band.price),
    };
  });
  await tx.insert(beneficiaries).values(people);
  await tx.insert(subscriptions).values(registrations);
}

export async function insertStaffAndGates(
  tx: Transaction,
  passwordHash: string,
  createdAt: Instant,
): Promise<void> {
  await tx
    .insert(staff)
    .values(sample.staff.map(person => ({...person, passwordHash, createdAt})));
  await tx.insert(gates).values(
    sample.gates.map(({facilityId, key}) => ({
      facilityId,
      name: 'Entrée principale',
      fingerprint: fingerprintOf(key),
      createdAt,
    })),
  );
}
