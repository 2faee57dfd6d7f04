// The catalogue as staff see it: with what is archived, and what has been sold.
import * as z from 'zod';
import {
  activitySchema,
  facilitySchema,
  planSchema,
  promotionSchema,
  slotSchema,
} from './catalogue';
import {idSchema} from './values';

const standing = {
  /** No longer shown to members or sold. What was sold runs to its end. */
  archived: z.boolean(),
  /** Ever ordered. Removing it archives it. */
  sold: z.boolean(),
};

export const managedActivitySchema = activitySchema
  .omit({name: true})
  .extend({inUse: z.boolean()});
export type ManagedActivity = z.infer<typeof managedActivitySchema>;

const managedPlanSchema = planSchema
  .omit({name: true, slots: true})
  .extend(standing);
export type ManagedPlan = z.infer<typeof managedPlanSchema>;

const managedSlotSchema = slotSchema.omit({planId: true}).extend({
  facilityId: idSchema,
  activityId: idSchema,
  planIds: z.array(idSchema),
  ...standing,
});
export type ManagedSlot = z.infer<typeof managedSlotSchema>;

export const managedFacilitySchema = facilitySchema
  .omit({name: true, city: true, activityIds: true})
  .extend({
    archived: standing.archived,
    plans: z.array(managedPlanSchema),
    slots: z.array(managedSlotSchema),
  });
export type ManagedFacility = z.infer<typeof managedFacilitySchema>;

export const facilityOutlineSchema = managedFacilitySchema
  .pick({id: true, names: true, cityNames: true, archived: true})
  .extend({
    activityIds: z.array(idSchema),
    planCount: z.int(),
    slotCount: z.int(),
    closedToday: z.boolean(),
  });
export type FacilityOutline = z.infer<typeof facilityOutlineSchema>;

export const managedPromotionSchema = promotionSchema
  .omit({title: true, needsCode: true})
  .extend({code: z.string().nullable(), ...standing});
export type ManagedPromotion = z.infer<typeof managedPromotionSchema>;

export const createdSchema = z.object({id: idSchema});
export type Created = z.infer<typeof createdSchema>;

export const closureNoticeSchema = createdSchema.extend({
  /** How many accounts are being e-mailed. */
  familiesTold: z.int(),
});
export type ClosureNotice = z.infer<typeof closureNoticeSchema>;

export const removalSchema = z.object({
  outcome: z.enum(['deleted', 'archived']),
});
export type Removal = z.infer<typeof removalSchema>;

const archivables = ['facility', 'plan', 'slot', 'promotion'] as const;
const deeds = ['added', 'changed', 'deleted', 'archived', 'restored'] as const;

export const catalogueActions = [
  ...archivables.flatMap(what => deeds.map(deed => `${what}_${deed}` as const)),
  'hours_changed',
  'activity_added',
  'activity_changed',
  'activity_deleted',
  'closure_added',
  'closure_lifted',
] as const;
export type CatalogueAction = (typeof catalogueActions)[number];
