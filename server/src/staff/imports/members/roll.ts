import {randomUUID} from 'node:crypto';
import type {ManagedSlot} from '@douz/domain/contracts/managed-catalogue';
import {groupsOf} from '@douz/domain/lists/groups';
import {periodsOverlap, plusDays} from '@douz/domain/rules/calendar';
import {seatsLeft, slotsOverlap} from '@douz/domain/rules/slots';
import type {Place} from '../findings';
import type {ImportContext} from '../import-context';
import type {Enrolment} from './enrolment';
import type {MemberRecord} from './records';

/** An enrolment that is to be saved. */
export interface Admission {
  enrolment: Enrolment;
  personId: string;
  isNewPerson: boolean;
  /** The period that it follows without a break. */
  renews: Pick<MemberRecord, 'id' | 'chainId'> | undefined;
}

/** What the rolls of one file add up to. */
export interface RollTotals {
  /** The subscription of each row, new or not. */
  subscriptionIds: Set<string>;
  /** By slot id, the last row that takes a seat in it. */
  lastSeated: Map<string, Place>;
}

const personKey = ({searchName, row}: Enrolment) =>
  searchName + row.values.birthDate;

function saysTheSame(
  record: MemberRecord,
  {endDate, slots}: Enrolment,
): boolean {
  return (
    record.endDate === endDate &&
    slots.every(slot => record.slotIds.includes(slot.id))
  );
}

function clashesWith(
  {slotIds}: MemberRecord,
  {facility, slots}: Enrolment,
): boolean {
  return facility.slots
    .filter(other => slotIds.includes(other.id))
    .some(other => slots.some(slot => slotsOverlap(slot, other)));
}

/** Decides, for some rows of one facility, who is new, who is already there and who cannot come in. */
export class Roll {
  readonly admissions: Admission[] = [];

  constructor(
    private readonly context: ImportContext,
    private readonly totals: RollTotals,
  ) {}

  /** A name and a birth date are one person within a facility; across a country they are not. */
  add(
    enrolments: readonly Enrolment[],
    records: readonly MemberRecord[],
  ): void {
    const byId = new Map(records.map(record => [record.id, record]));
    const byPerson = new Map(
      groupsOf(
        records,
        ({searchName, birthDate}) => searchName + birthDate,
      ).map(own => [own[0].searchName + own[0].birthDate, own]),
    );
    for (const own of groupsOf(enrolments, personKey)) {
      const history = new Set([
        ...own.flatMap(({id}) => byId.get(id) ?? []),
        ...(byPerson.get(personKey(own[0])) ?? []),
      ]);
      this.addPerson(own, [...history]);
    }
  }

  private addPerson(enrolments: Enrolment[], history: MemberRecord[]): void {
    const {findings} = this.context;
    enrolments.sort((a, b) => a.startDate.localeCompare(b.startDate));
    for (const enrolment of enrolments) {
      const {id, plan, startDate, row} = enrolment;
      const held = history.filter(({status}) => status !== 'cancelled');
      const concurrent = held.filter(record =>
        periodsOverlap(record, enrolment),
      );
      const same =
        history.find(record => record.id === id) ??
        held.find(
          record =>
            record.status === 'active' &&
            record.planId === plan.id &&
            record.startDate === startDate,
        );
      this.totals.subscriptionIds.add(same?.id ?? id);

      if (same) {
        if (same.status !== 'cancelled' && !saysTheSame(same, enrolment)) {
          findings.refuse(row, 'fullName', 'already_subscribed');
        }
      } else if (concurrent.some(({planId}) => planId === plan.id)) {
        findings.refuse(row, 'fullName', 'already_subscribed');
      } else if (concurrent.some(record => clashesWith(record, enrolment))) {
        findings.refuse(row, 'slots', 'slots_overlap');
      } else {
        history.push(this.admit(enrolment, history, held));
      }
    }
  }

  private admit(
    enrolment: Enrolment,
    history: readonly MemberRecord[],
    held: readonly MemberRecord[],
  ): MemberRecord {
    const {id, row, plan, slots, searchName, startDate, endDate} = enrolment;
    const {today} = this.context.moment;
    const knownId = history.find(
      record => record.onSitePersonId,
    )?.onSitePersonId;
    const personId = knownId ?? randomUUID();
    const onSite = held.filter(record => record.onSitePersonId === personId);
    const renews = onSite.find(
      record =>
        record.planId === plan.id && plusDays(record.endDate, 1) === startDate,
    );
    const seated = onSite.flatMap(record =>
      record.endDate >= today ? record.slotIds : [],
    );
    if (endDate >= today) {
      this.takeSeats(
        row,
        slots.filter(slot => !seated.includes(slot.id)),
      );
    }
    this.admissions.push({enrolment, personId, isNewPerson: !knownId, renews});
    return {
      id,
      planId: plan.id,
      slotIds: slots.map(slot => slot.id),
      startDate,
      endDate,
      status: 'active',
      chainId: renews?.chainId ?? id,
      onSitePersonId: personId,
      searchName,
      birthDate: row.values.birthDate,
    };
  }

  private takeSeats(row: Place, slots: readonly ManagedSlot[]): void {
    const full = slots.find(slot => seatsLeft(slot) === 0);
    if (full) {
      return this.context.findings.refuse(
        row,
        'slots',
        'slot_full',
        full.capacity,
      );
    }
    for (const slot of slots) {
      slot.booked += 1;
      this.totals.lastSeated.set(slot.id, row);
    }
  }
}
