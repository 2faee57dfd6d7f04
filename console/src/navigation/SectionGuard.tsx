import {Navigate, Outlet} from 'react-router';
import {useMe} from '../utils/hooks/session';
import {isOpenTo, type Section} from './Section';

/** A colleague with another role may have left the browser on this page. */
export function SectionGuard({section}: {section: Section}) {
  return isOpenTo(useMe().role, section) ? (
    <Outlet />
  ) : (
    <Navigate replace to="/" />
  );
}
