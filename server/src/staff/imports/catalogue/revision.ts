import type {
  ManagedActivity,
  ManagedFacility,
  ManagedPlan,
  ManagedSlot,
} from '@douz/domain/contracts/managed-catalogue';
import {readActivities} from '../../catalogue/activities/activities.queries';
import {readManagedFacilities} from '../../catalogue/managed-facilities';
import {Directory} from '../directory';
import type {ImportContext} from '../import-context';
import {Changes} from './changes';

/** The catalogue in memory, as the file is changing it. */
export type Revision = Awaited<ReturnType<typeof startRevision>>;

export async function startRevision(context: ImportContext) {
  const {tx, moment, caller} = context;
  const facilities = await readManagedFacilities(tx, moment, caller.facilityId);
  return {
    ...context,
    directory: new Directory(context, facilities, await readActivities(tx)),
    changes: {
      facilities: new Changes<ManagedFacility>('facilities'),
      activities: new Changes<ManagedActivity>('activities'),
      plans: new Changes<ManagedPlan>('plans'),
      slots: new Changes<ManagedSlot>('slots'),
    },
  };
}
