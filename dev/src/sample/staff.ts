import type {StaffRole} from '@douz/domain/contracts/staff';
import {sampleId} from './ids';
import {SAMPLE_PASSWORD} from './logins';
import {inventedName} from './names';
import {facilityIds, venues} from './venues';

function employee(
  role: StaffRole,
  mailbox: string,
  fullName: string,
  facilityId: string | null,
) {
  return {
    email: `${mailbox}@douz.test`,
    password: SAMPLE_PASSWORD,
    role,
    facilityId,
    fullName,
  };
}

/** One of each role. All but the administrator work where the sample family goes. */
export const team = [
  employee('admin', 'admin', 'Nadia Berrada', null),
  employee('manager', 'manager', 'Rachid Lahlou', facilityIds.family),
  employee('cashier', 'cashier', 'Samira Kettani', facilityIds.family),
  employee('guard', 'guard', 'Brahim Oubella', facilityIds.family),
];

/** With a cashier for every other facility. */
export const staff = [
  ...team,
  ...venues
    .filter(({facility}) => facility.id !== facilityIds.family)
    .map(({serial, facility}) =>
      employee(
        'cashier',
        `cashier${serial}`,
        inventedName(serial),
        facility.id,
      ),
    ),
];

export const gates = venues.map(({serial, facility}) => ({
  facilityId: facility.id,
  key: `gate_sample-${sampleId('gate', serial)}`,
}));
