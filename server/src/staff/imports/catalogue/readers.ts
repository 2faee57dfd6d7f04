import {
  activityDraftSchema,
  endsBeforeStart,
  facilityDetailsSchema,
  planDraftSchema,
  slotDraftSchema,
} from '@douz/domain/contracts/catalogue-drafts';
import type {ImportColumn} from '@douz/domain/contracts/import-columns';
import {WEEK_FROM_MONDAY} from '@douz/domain/rules/calendar';
import * as z from 'zod';
import {phoneCell, textCell} from '../cells/cell';
import {
  ageCell,
  countCell,
  degreesCell,
  durationCell,
  priceCell,
} from '../cells/numbers';
import {
  endTimeCell,
  hoursCell,
  startTimeCell,
  weekdayCell,
} from '../cells/times';
import type {RowReader} from '../read-rows';

const details = facilityDetailsSchema.shape;
const facility = textCell(details.names.shape.fr);
const city = textCell(details.cityNames.shape.fr);
const address = textCell().optional();
const activity = textCell(activityDraftSchema.shape.names.shape.fr);
const plan = textCell(planDraftSchema.shape.names.shape.fr);
const hours = hoursCell.default([]);

const facilityRowSchema = z.object({
  facility,
  facilityAr: facility.optional(),
  facilityEn: facility.optional(),
  city,
  cityAr: city.optional(),
  cityEn: city.optional(),
  address,
  addressAr: address,
  addressEn: address,
  phone: phoneCell.optional(),
  lat: degreesCell.pipe(details.lat),
  lng: degreesCell.pipe(details.lng),
  day0: hours,
  day1: hours,
  day2: hours,
  day3: hours,
  day4: hours,
  day5: hours,
  day6: hours,
});
export type FacilityValues = z.infer<typeof facilityRowSchema>;

export const facilityReader: RowReader<FacilityValues> = {
  table: 'facilities',
  schema: facilityRowSchema,
  show: (values, format) => [
    ['facility', values.facility],
    ['city', values.city],
    ...WEEK_FROM_MONDAY.map((weekday): [ImportColumn, string] => [
      `day${weekday}`,

      values[`day${weekday}`]
        .map(({open, close}) => format.ltr(`${open}–${close}`))
        .join('\n'),
    ]),
  ],
};

const planRowSchema = z
  .object({
    facility,
    city: city.optional(),
    activity,
    activityAr: activity.optional(),
    activityEn: activity.optional(),
    plan,
    planAr: plan.optional(),
    planEn: plan.optional(),
    durationMonths: durationCell,
    slotsPerWeek: countCell.pipe(planDraftSchema.shape.slotsPerWeek),
    minAge: ageCell,
    maxAge: ageCell,
    price: priceCell,
  })
  .refine(({minAge, maxAge}) => minAge <= maxAge, endsBeforeStart('maxAge'));
export type PlanValues = z.infer<typeof planRowSchema>;

export const planReader: RowReader<PlanValues> = {
  table: 'plans',
  schema: planRowSchema,
  show: (values, format) => [
    ['facility', values.facility],
    ['activity', values.activity],
    ['plan', values.plan],
    ['durationMonths', format.number(values.durationMonths)],
    ['slotsPerWeek', format.number(values.slotsPerWeek)],
    ['minAge', format.number(values.minAge)],
    ['maxAge', format.number(values.maxAge)],
    ['price', format.amount(values.price)],
  ],
};

const slotRowSchema = z
  .object({
    facility,
    city: city.optional(),
    activity,
    weekday: weekdayCell,
    start: startTimeCell,
    end: endTimeCell,
    capacity: countCell.pipe(slotDraftSchema.shape.capacity),
    plans: textCell().optional(),
  })
  .refine(({start, end}) => start < end, endsBeforeStart('end'));
export type SlotValues = z.infer<typeof slotRowSchema>;

export const slotReader: RowReader<SlotValues> = {
  table: 'slots',
  schema: slotRowSchema,
  show: (values, format) => [
    ['facility', values.facility],
    ['activity', values.activity],
    ['weekday', format.weekday(values.weekday)],
    ['start', values.start],
    ['end', values.end],
    ['capacity', format.number(values.capacity)],
    ['plans', values.plans ?? ''],
  ],
};
