// What staff send to edit the catalogue.
import * as z from 'zod';
import {
  activityIcons,
  openingHoursSchema,
  planDurations,
  priceBandSchema,
} from './catalogue';
import {orNone} from './or-none';
import {MOST_SLOTS_PER_WEEK} from './orders';
import {lineSchema, phoneSchema, promoCodeSchema} from './typed';
import {
  calendarDateSchema,
  clockTimeSchema,
  idListSchema,
  idSchema,
  weekdaySchema,
} from './values';

export const MOST_BANDS = 12;
export const MOST_RANGES_A_DAY = 4;
const LARGEST_CAPACITY = 10_000;

export const endsBeforeStart = (field: string) => ({
  error: 'ends_before_start',
  path: [field],
});

/** French is required. A language left empty is dropped, so French stands in. */
function namesSchema(longest: number) {
  const translation = z
    .string()
    .optional()
    .transform(text => text?.trim() || undefined)
    .pipe(lineSchema(longest).optional())
    .optional();
  return z.object({fr: lineSchema(longest), ar: translation, en: translation});
}

export const activityDraftSchema = z.object({
  names: namesSchema(60),
  icon: z.enum(activityIcons),
});
export type ActivityDraft = z.infer<typeof activityDraftSchema>;

export const facilityDetailsSchema = z.object({
  names: namesSchema(100),
  cityNames: namesSchema(60),
  address: namesSchema(200).nullable().default(null),
  phone: orNone(phoneSchema),
  lat: z.number('required').min(-90, 'invalid').max(90, 'invalid'),
  lng: z.number('required').min(-180, 'invalid').max(180, 'invalid'),
});
export type FacilityDetails = z.infer<typeof facilityDetailsSchema>;

export const weeklyHoursSchema = z.object({
  openingHours: z
    .array(
      openingHoursSchema.refine(
        ({open, close}) => open < close,
        endsBeforeStart('close'),
      ),
    )
    .max(7 * MOST_RANGES_A_DAY, 'too_long'),
});
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

export const planDraftSchema = z.object({
  activityId: idSchema,
  names: namesSchema(80),
  durationMonths: z.literal(planDurations),
  slotsPerWeek: z.int().min(0).max(MOST_SLOTS_PER_WEEK),
  priceBands: z
    .array(
      priceBandSchema.refine(
        ({minAge, maxAge}) => minAge <= maxAge,
        endsBeforeStart('maxAge'),
      ),
    )
    .min(1, 'required')
    .max(MOST_BANDS, 'too_long'),
  /** The slots that it offers. */
  slotIds: idListSchema(0, 500),
});
export type PlanDraft = z.infer<typeof planDraftSchema>;

export const slotDraftSchema = z
  .object({
    activityId: idSchema,
    weekday: weekdaySchema,
    start: clockTimeSchema,
    end: clockTimeSchema,
    capacity: z.int().min(1).max(LARGEST_CAPACITY),
    /** The plans that offer it, and share its seats. */
    planIds: idListSchema(0, 100),
  })
  .refine(({start, end}) => start < end, endsBeforeStart('end'));
export type SlotDraft = z.infer<typeof slotDraftSchema>;

export const newSlotsSchema = z.object({
  slots: z.array(slotDraftSchema).min(1, 'required').max(100, 'too_long'),
});
export type NewSlots = z.infer<typeof newSlotsSchema>;

export const closureDraftSchema = z
  .object({
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    reasons: namesSchema(160),
  })
  .refine(days => days.startDate <= days.endDate, endsBeforeStart('endDate'));
export type ClosureDraft = z.infer<typeof closureDraftSchema>;

export const promotionDraftSchema = z
  .object({
    titles: namesSchema(80),
    percentOff: z.int().min(1).max(100),
    code: orNone(promoCodeSchema),
    facilityIds: idListSchema(1, 2000),
    validFrom: calendarDateSchema,
    validTo: calendarDateSchema,
  })
  .refine(days => days.validFrom <= days.validTo, endsBeforeStart('validTo'));
export type PromotionDraft = z.infer<typeof promotionDraftSchema>;
