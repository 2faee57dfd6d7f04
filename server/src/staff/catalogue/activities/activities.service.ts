import type {ActivityDraft} from '@douz/domain/contracts/catalogue-drafts';
import type {Created, Removal} from '@douz/domain/contracts/managed-catalogue';
import {Refusal} from '@douz/domain/failures/refusal';
import {activityFaults} from '@douz/domain/rules/catalogue/network';
import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {activities} from '../../../catalogue/catalogue.tables';
import {Database} from '../../../database/database';
import {onlyRow} from '../../../database/rows';
import type {StaffCaller} from '../../staff-caller';
import {CatalogueEditor, refuseFaults, withId} from '../catalogue-editor';
import {readActivities} from './activities.queries';

@Injectable()
export class ActivitiesService {
  constructor(
    private readonly db: Database,
    private readonly editor: CatalogueEditor,
  ) {}

  list() {
    return readActivities(this.db);
  }

  add(caller: StaffCaller, draft: ActivityDraft): Promise<Created> {
    return this.editor.edit(caller, async ({tx, audit}) => {
      refuseFaults(activityFaults(draft, await readActivities(tx)));
      const created = await tx
        .insert(activities)
        .values(draft)
        .returning({id: activities.id})
        .then(onlyRow);
      await audit('activity_added', created.id, draft.names);
      return created;
    });
  }

  change(caller: StaffCaller, id: string, draft: ActivityDraft) {
    return this.editor.edit(caller, async ({tx, audit}) => {
      const all = await readActivities(tx);
      refuseFaults(activityFaults({...withId(all, id), ...draft}, all));
      await tx.update(activities).set(draft).where(eq(activities.id, id));
      await audit('activity_changed', id, draft.names);
    });
  }

  remove(caller: StaffCaller, id: string): Promise<Removal> {
    return this.editor.edit(caller, async ({tx, audit}) => {
      const {inUse, names} = withId(await readActivities(tx), id);
      if (inUse) {
        throw new Refusal('activity_in_use');
      }
      await tx.delete(activities).where(eq(activities.id, id));
      await audit('activity_deleted', id, names);
      return {outcome: 'deleted'};
    });
  }
}
