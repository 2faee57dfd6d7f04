import type {StaffRole} from '@douz/domain/contracts/staff';
import {Navigate} from 'react-router';
import {useMe} from '../utils/hooks/session';
import {useWorkplaces} from '../utils/hooks/workplaces';
import type {Section} from './Section';

const HOMES: Record<StaffRole, Section['name']> = {
  cashier: 'counter',
  guard: 'gate',
  manager: 'money',
  admin: 'money',
};

export function HomeRedirect() {
  const {role} = useMe();
  const isNewNetwork = useWorkplaces().length === 0;
  return (
    <Navigate replace to={`/${isNewNetwork ? 'catalogue' : HOMES[role]}`} />
  );
}
