import type {TemplateName} from '@douz/domain/contracts/imports';

const facilities = '/staff/catalogue/facilities';

/** Each is a list; an item's path is the list's, then its id. */
export const cataloguePaths = {
  facilities,
  activities: '/staff/catalogue/activities',
  promotions: '/staff/catalogue/promotions',
  hours: (facilityId: string) => `${facilities}/${facilityId}/hours`,
  plans: (facilityId: string) => `${facilities}/${facilityId}/plans`,
  slots: (facilityId: string) => `${facilities}/${facilityId}/slots`,
  closures: (facilityId: string) => `${facilities}/${facilityId}/closures`,
};

export const importPaths = {
  runs: '/staff/imports',
  run: (id: string) => `/staff/imports/${id}`,
  references: (id: string) => `/staff/imports/${id}/references`,
  template: (name: TemplateName) => `/staff/imports/templates/${name}`,
};
