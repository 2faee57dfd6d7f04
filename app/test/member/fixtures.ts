import {WEEK_FROM_MONDAY} from '@douz/domain/rules/calendar';

export const zone = [{since: '2026-09-20T01:00:00.000Z', minutes: 0}];
export const at = time => Date.parse(`${time}Z`);

export const wednesday = {id: 'wed', weekday: 3, start: '17:00', end: '18:00'};
export const saturday = {id: 'sat', weekday: 6, start: '10:00', end: '11:00'};

export const pool = {
  id: 'pool',
  openingHours: WEEK_FROM_MONDAY.map(weekday => ({
    weekday,
    open: '08:00',
    close: '22:00',
  })),
  closures: [],
};

/** March 2027, which starts on a Monday, with swimming on Wednesdays. */
export function subscriptionOf(person, {slots = [wednesday], ...changes} = {}) {
  return {
    id: person,
    beneficiaryId: person,
    planId: 'monthly',
    plan: {durationMonths: 1},
    activity: {id: 'swimming'},
    facility: pool,
    slots,
    slotIds: slots.map(slot => slot.id),
    status: 'active',
    startDate: '2027-03-01',
    endDate: '2027-03-31',
    renewedFromId: null,
    successorId: null,
    sessionsThisMonth: 0,
    ...changes,
  };
}

export const idsOf = items => items.map(item => item.id);
