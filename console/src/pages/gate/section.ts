import {ScanBarcode} from 'iconsax-reactjs';
import type {Section} from '../../navigation/Section';

export const gateSection: Section = {
  name: 'gate',
  glyph: ScanBarcode,
  roles: ['guard', 'manager'],
  routes: [
    {
      index: true,
      lazy: {Component: async () => (await import('./GatePage')).GatePage},
    },
  ],
};
