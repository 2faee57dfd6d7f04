import {parsed} from '@douz/domain/client/answers';
import type {
  ClosureDraft,
  NewSlots,
  WeeklyHours,
} from '@douz/domain/contracts/catalogue-drafts';
import {
  closureNoticeSchema,
  createdSchema,
  facilityOutlineSchema,
  managedActivitySchema,
  managedFacilitySchema,
  managedPromotionSchema,
  removalSchema,
  type Created,
} from '@douz/domain/contracts/managed-catalogue';
import {cataloguePaths as paths} from '../routes/catalogue';
import {http} from './http/client';

export const fetchOutlines = () =>
  parsed(facilityOutlineSchema.array(), http.get(paths.facilities));

export const fetchManagedFacility = (id: string) =>
  parsed(managedFacilitySchema, http.get(`${paths.facilities}/${id}`));

export const fetchManagedActivities = () =>
  parsed(managedActivitySchema.array(), http.get(paths.activities));

export const fetchManagedPromotions = () =>
  parsed(managedPromotionSchema.array(), http.get(paths.promotions));

/** Adds the draft to a list or, with an id, puts it in that item's place. */
export async function saveDraft(
  list: string,
  id: string | undefined,
  draft: object,
): Promise<Created> {
  if (!id) {
    return parsed(createdSchema, http.post(list, draft));
  }
  await http.put(`${list}/${id}`, draft);
  return {id};
}

export const withdraw = (list: string, id: string) =>
  parsed(removalSchema, http.delete(`${list}/${id}`));

export const restore = (list: string, id: string) =>
  http.post(`${list}/${id}/restore`);

export const saveHours = (facilityId: string, hours: WeeklyHours) =>
  http.put(paths.hours(facilityId), hours);

export const addSlots = (facilityId: string, slots: NewSlots) =>
  http.post(paths.slots(facilityId), slots);

export const addClosure = (facilityId: string, draft: ClosureDraft) =>
  parsed(closureNoticeSchema, http.post(paths.closures(facilityId), draft));

export const liftClosure = (facilityId: string, id: string) =>
  parsed(
    closureNoticeSchema,
    http.delete(`${paths.closures(facilityId)}/${id}`),
  );
