// `name`, `city` and `title` are the French of `names`, `cityNames` and `titles`.
import * as z from 'zod';
import {
  calendarDateSchema,
  clockTimeSchema,
  dirhamsSchema,
  idSchema,
  localizedSchema,
  weekdaySchema,
} from './values';

export const activityIcons = [
  'swimming',
  'fitness',
  'football',
  'basketball',
  'tennis',
  'volleyball',
  'athletics',
  'martial-arts',
  'gymnastics',
  'other',
] as const;
export type ActivityIcon = (typeof activityIcons)[number];

export const activitySchema = z.object({
  id: idSchema,
  name: z.string(),
  names: localizedSchema,
  // An installed app keeps working when the server gains an icon.
  icon: z.enum(activityIcons).catch('other'),
});
export type Activity = z.infer<typeof activitySchema>;

export const openingHoursSchema = z.object({
  weekday: weekdaySchema,
  open: clockTimeSchema,
  close: clockTimeSchema,
});
export type OpeningHours = z.infer<typeof openingHoursSchema>;

/** Whole days, both ends included. */
const closureSchema = z.object({
  id: idSchema,
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  reasons: localizedSchema,
});
export type Closure = z.infer<typeof closureSchema>;

export const facilitySchema = z.object({
  id: idSchema,
  name: z.string(),
  names: localizedSchema,
  city: z.string(),
  cityNames: localizedSchema,
  address: localizedSchema.nullable(),
  phone: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  /** A weekday may have several ranges, or none. */
  openingHours: z.array(openingHoursSchema),
  /** Those that are not over. */
  closures: z.array(closureSchema),
  activityIds: z.array(idSchema),
});
export type Facility = z.infer<typeof facilitySchema>;

export const weeklySlotSchema = z.object({
  id: idSchema,
  weekday: weekdaySchema,
  start: clockTimeSchema,
  end: clockTimeSchema,
});
export type WeeklySlot = z.infer<typeof weeklySlotSchema>;

/** Plans that offer the same class list it under the same id and share its seats. */
export const slotSchema = weeklySlotSchema.extend({
  planId: idSchema,
  capacity: z.int(),
  booked: z.int(),
});
export type Slot = z.infer<typeof slotSchema>;

export const priceBandSchema = z.object({
  minAge: z.int().min(0).max(150),
  maxAge: z.int().min(0).max(150),
  price: dirhamsSchema.max(100_000, 'invalid_amount'),
});
export type PriceBand = z.infer<typeof priceBandSchema>;

export const planDurations = [1, 3, 12] as const;
export type PlanDuration = (typeof planDurations)[number];

export const planSchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  activityId: idSchema,
  name: z.string(),
  names: localizedSchema,
  durationMonths: z.literal(planDurations),
  /** 0 is free access in opening hours. */
  slotsPerWeek: z.int(),
  priceBands: z.array(priceBandSchema),
  slots: z.array(slotSchema),
});
export type Plan = z.infer<typeof planSchema>;

export const facilityOfferSchema = facilitySchema.extend({
  plans: z.array(planSchema),
});
export type FacilityOffer = z.infer<typeof facilityOfferSchema>;

/** What was bought and where, as orders and subscriptions carry it. */
export const purchasedSchema = z.object({
  planId: idSchema,
  plan: planSchema.pick({names: true, durationMonths: true}),
  activity: activitySchema.pick({id: true, names: true, icon: true}),
  facility: facilitySchema.pick({
    id: true,
    names: true,
    cityNames: true,
    openingHours: true,
    closures: true,
  }),
});
export type Purchased = z.infer<typeof purchasedSchema>;

export const promotionSchema = z.object({
  id: idSchema,
  title: z.string(),
  titles: localizedSchema,
  percentOff: z.int().min(1).max(100),
  /** The code itself is never sent to members. */
  needsCode: z.boolean(),
  facilityIds: z.array(idSchema),
  validFrom: calendarDateSchema,
  validTo: calendarDateSchema,
});
export type Promotion = z.infer<typeof promotionSchema>;
