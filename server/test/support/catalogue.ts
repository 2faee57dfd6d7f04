import {
  activities,
  facilities,
  plans,
  planSlots,
  promotions,
  slots,
} from '../../src/catalogue/catalogue.tables';
import {ok} from './client';

const insert = (world, table, values) =>
  world.db.insert(table).values(values).returning();

/** Open every day from 08:00 to 22:00. */
export async function addFacility(world, values = {}) {
  const [facility] = await insert(world, facilities, {
    names: {fr: 'Piscine Al Amal', ar: 'مسبح الأمل', en: 'Al Amal Pool'},
    cityNames: {fr: 'Fès', ar: 'فاس'},
    lat: 34.03,
    lng: -5,
    openingHours: [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
      weekday,
      open: '08:00',
      close: '22:00',
    })),
    ...values,
  });
  return facility;
}

/**
 * Monthly, two slots a week, 100 MAD up to 17 and 200 from 18, in a facility of
 * its own. Its six slots run from 17:00 to 18:00, Monday to Saturday.
 */
export async function addPlan(world, options = {}) {
  const {
    capacity = 20,
    times = [1, 2, 3, 4, 5, 6].map(weekday => ({
      weekday,
      start: '17:00',
      end: '18:00',
    })),
    sharedSlots,
    facilityId = sharedSlots?.[0].facilityId ?? (await addFacility(world)).id,
    ...values
  } = options;
  const [activity] = await insert(world, activities, {
    names: {fr: 'Natation', ar: 'السباحة', en: 'Swimming'},
    icon: 'swimming',
  });
  const place = {
    facilityId,
    activityId: sharedSlots?.[0].activityId ?? activity.id,
  };
  const [plan] = await insert(world, plans, {
    ...place,
    names: {fr: 'Mensuel', ar: 'شهري', en: 'Monthly'},
    durationMonths: 1,
    slotsPerWeek: 2,
    priceBands: [
      {minAge: 0, maxAge: 17, price: 100},
      {minAge: 18, maxAge: 120, price: 200},
    ],
    ...values,
  });
  const offered =
    sharedSlots ??
    (await insert(
      world,
      slots,
      times.map(time => ({...place, ...time, capacity})),
    ));
  await insert(
    world,
    planSlots,
    offered.map(slot => ({planId: plan.id, slotId: slot.id})),
  );
  const slotIds = offered.slice(0, plan.slotsPerWeek).map(slot => slot.id);
  return {...plan, slots: offered, slotIds};
}

/** 10% off through March 2027. */
export async function addPromotion(world, plan, values = {}) {
  const [promotion] = await insert(world, promotions, {
    titles: {fr: 'Printemps'},
    percentOff: 10,
    facilityIds: [plan.facilityId],
    validFrom: '2027-03-01',
    validTo: '2027-03-31',
    ...values,
  });
  return promotion;
}

/** The seats taken in one of the plan's slots, as members see them. */
export async function booked(world, plan, slotId = plan.slots[0].id) {
  const offer = await ok(world.anyone.get(`/facilities/${plan.facilityId}`));
  const offered = offer.plans.find(({id}) => id === plan.id);
  return offered.slots.find(({id}) => id === slotId).booked;
}
