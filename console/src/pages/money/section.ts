import {Wallet2} from 'iconsax-reactjs';
import type {Section} from '../../navigation/Section';

export const moneySection: Section = {
  name: 'money',
  glyph: Wallet2,
  roles: ['manager'],
  routes: [
    {
      index: true,
      lazy: {Component: async () => (await import('./MoneyPage')).MoneyPage},
    },
  ],
};
