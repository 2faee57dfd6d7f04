import {parsed} from '@douz/domain/client/answers';
import {
  staffMemberSchema,
  type StaffDetails,
} from '@douz/domain/contracts/staff';
import {
  managementPaths as paths,
  type AccessChange,
} from '../routes/management';
import {http} from './http/client';

export const fetchTeam = () =>
  parsed(staffMemberSchema.array(), http.get(paths.team));

/** Without an id, this invites someone new. */
export const saveColleague = ({id, ...details}: StaffDetails & {id?: string}) =>
  parsed(
    staffMemberSchema,
    id
      ? http.put(paths.colleague(id), details)
      : http.post(paths.team, details),
  );

export const changeAccess = ({
  id,
  change,
}: {
  id: string;
  change: AccessChange;
}) => parsed(staffMemberSchema, http.post(paths.access(id, change)));
