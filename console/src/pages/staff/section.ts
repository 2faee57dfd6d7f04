import {UserOctagon} from 'iconsax-reactjs';
import type {Section} from '../../navigation/Section';

export const staffSection: Section = {
  name: 'staff',
  glyph: UserOctagon,
  roles: ['manager'],
  routes: [
    {
      index: true,
      lazy: {Component: async () => (await import('./StaffPage')).StaffPage},
    },
  ],
};
