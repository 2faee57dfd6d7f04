import type {ActivityDraft} from '../../contracts/catalogue-drafts';
import {faultIf, haveSameName, type Edit, type Fault} from './faults';

export function activityFaults(
  activity: Edit<ActivityDraft>,
  all: readonly Edit<ActivityDraft>[],
): Fault[] {
  const hasNamesake = all.some(
    other =>
      other.id !== activity.id && haveSameName(other.names, activity.names),
  );
  return faultIf(hasNamesake, 'name_taken', 'names.fr');
}

/** A manager changes only what applies at their facility alone. Null is an administrator. */
export function mayEditPromotion(
  {facilityIds}: {facilityIds: readonly string[]},
  ownFacilityId: string | null,
): boolean {
  return !ownFacilityId || facilityIds.every(id => id === ownFacilityId);
}
