import type {
  ManagedActivity,
  ManagedFacility,
} from '@douz/domain/contracts/managed-catalogue';

export interface FacilityProps {
  facility: ManagedFacility;
  activities: readonly ManagedActivity[];
}
