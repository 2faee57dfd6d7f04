import type {StaffRole} from '@douz/domain/contracts/staff';
import type {RouteObject} from 'react-router';
import type {Glyph} from '../components/Icon/Icon';
import type {Texts} from '../i18n/i18n';

/** An entry of the side navigation, and the pages under it. */
export interface Section {
  /** Its path, and the key of its label. */
  name: keyof Texts['frame']['sections'];
  glyph: Glyph;
  /** Besides administrators. */
  roles: readonly StaffRole[];
  routes: RouteObject[];
}

export function isOpenTo(role: StaffRole, section: Section): boolean {
  return role === 'admin' || section.roles.includes(role);
}
