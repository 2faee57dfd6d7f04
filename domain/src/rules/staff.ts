import {staffRoles, type StaffRole} from '../contracts/staff';

const MANAGED: Record<StaffRole, readonly StaffRole[]> = {
  cashier: [],
  guard: [],
  manager: ['cashier', 'guard'],
  admin: staffRoles,
};

/** The roles that someone may give, and whose holders they may change. */
export function rolesManagedBy(role: StaffRole): readonly StaffRole[] {
  return MANAGED[role];
}
