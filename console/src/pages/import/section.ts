import {DocumentUpload} from 'iconsax-reactjs';
import type {Section} from '../../navigation/Section';

export const importSection: Section = {
  name: 'import',
  glyph: DocumentUpload,
  roles: ['manager'],
  routes: [
    {
      index: true,
      lazy: {Component: async () => (await import('./ImportPage')).ImportPage},
    },
  ],
};
