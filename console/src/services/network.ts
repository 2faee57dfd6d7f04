import {parsed} from '@douz/domain/client/answers';
import {networkSchema} from '@douz/domain/contracts/network';
import {workplaceSchema} from '@douz/domain/contracts/staff';
import {managementPaths as paths} from '../routes/management';
import {http} from './http/client';

export const fetchNetwork = () =>
  parsed(networkSchema, http.get(paths.network));

export const fetchWorkplaces = () =>
  parsed(workplaceSchema.array(), http.get(paths.workplaces));
