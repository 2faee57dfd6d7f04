export const staffRoles = ['cashier', 'guard', 'manager', 'admin'] as const;
export type StaffRole = (typeof staffRoles)[number];
