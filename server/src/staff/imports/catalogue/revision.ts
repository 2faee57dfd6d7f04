import type {
  ManagedActivity,
  ManagedFacility,
  ManagedPlan,
  ManagedSlot,
} from '@douz/domain/contracts/managed-catalogue';
import {Directory} from '../directory';
import type {ImportContext} from '../import-context';
import {Changes} from './changes';

/** The catalogue in memory, as the file is changing it. */
export type Revision = Awaited<ReturnType<typeof startRevision>>;

export async function startRevision(context: ImportContext) {
  return {
    ...context,
    directory: await Directory.read(context),
    changes: {
      facilities: new Changes<ManagedFacility>('facilities'),
      activities: new Changes<ManagedActivity>('activities'),
      plans: new Changes<ManagedPlan>('plans'),
      slots: new Changes<ManagedSlot>('slots'),
    },
  };
}
