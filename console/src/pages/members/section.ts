import {Profile2User} from 'iconsax-reactjs';
import type {Section} from '../../navigation/Section';

export const membersSection: Section = {
  name: 'members',
  glyph: Profile2User,
  roles: ['cashier', 'manager'],
  routes: [
    {
      index: true,
      lazy: {
        Component: async () =>
          (await import('./search/MembersPage')).MembersPage,
      },
    },
    {
      path: ':id',
      lazy: {
        Component: async () => (await import('./record/MemberPage')).MemberPage,
      },
    },
  ],
};
