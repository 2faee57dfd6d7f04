import {ClipboardText} from 'iconsax-reactjs';
import type {Section} from '../../navigation/Section';

export const auditSection: Section = {
  name: 'audit',
  glyph: ClipboardText,
  roles: ['manager'],
  routes: [
    {
      index: true,
      lazy: {Component: async () => (await import('./AuditPage')).AuditPage},
    },
  ],
};
