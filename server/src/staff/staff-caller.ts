import type {StaffRole} from '@douz/domain/contracts/staff';
import {Refusal} from '@douz/domain/failures/refusal';

export interface StaffCaller {
  id: string;
  role: StaffRole;
  /** Null for an administrator. */
  facilityId: string | null;
}

/** What belongs to another facility looks like what does not exist. */
export function checkWorksAt(caller: StaffCaller, facilityId: string): void {
  if (caller.role !== 'admin' && caller.facilityId !== facilityId) {
    throw new Refusal('not_found');
  }
}
