import {Moneys} from 'iconsax-reactjs';
import type {Section} from '../../navigation/Section';

export const counterSection: Section = {
  name: 'counter',
  glyph: Moneys,
  roles: ['cashier', 'manager'],
  routes: [
    {
      index: true,
      lazy: {
        Component: async () => (await import('./CounterPage')).CounterPage,
      },
    },
  ],
};
