import {Category} from 'iconsax-reactjs';
import type {Section} from '../../navigation/Section';

export const catalogueSection: Section = {
  name: 'catalogue',
  glyph: Category,
  roles: ['manager'],
  routes: [
    {
      index: true,
      lazy: {
        Component: async () => (await import('./CataloguePage')).CataloguePage,
      },
    },
    {
      path: 'network',
      lazy: {
        Component: async () => (await import('./NetworkPage')).NetworkPage,
      },
    },
  ],
};
