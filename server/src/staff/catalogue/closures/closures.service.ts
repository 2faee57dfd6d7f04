import type {Closure} from '@douz/domain/contracts/catalogue';
import type {ClosureDraft} from '@douz/domain/contracts/catalogue-drafts';
import type {
  ClosureNotice,
  ManagedFacility,
} from '@douz/domain/contracts/managed-catalogue';
import {closureFaults} from '@douz/domain/rules/catalogue/facilities';
import {Injectable} from '@nestjs/common';
import {eq} from 'drizzle-orm';
import {closures} from '../../../catalogue/catalogue.tables';
import {onlyRow} from '../../../database/rows';
import {enqueueJobs} from '../../../jobs/enqueue';
import type {StaffCaller} from '../../staff-caller';
import {closureLabel} from '../audit-labels';
import {
  CatalogueEditor,
  refuseFaults,
  withId,
  type Edit,
} from '../catalogue-editor';
import {familiesConcerned} from './families-concerned';

async function announce(
  edit: Edit,
  action: 'closure_added' | 'closure_lifted',
  facility: ManagedFacility,
  {id, startDate, endDate}: Closure,
): Promise<ClosureNotice> {
  const days = {startDate, endDate};
  const accountIds = await familiesConcerned(edit, facility, days);
  const news = {closureId: id, facilityId: facility.id, ...days};
  await enqueueJobs(
    edit.tx,
    `mail_${action}`,
    accountIds.map(accountId => ({...news, accountId})),
  );
  await edit.audit(action, id, closureLabel(days));
  return {id, familiesTold: accountIds.length};
}

@Injectable()
export class ClosuresService {
  constructor(private readonly editor: CatalogueEditor) {}

  add(caller: StaffCaller, facilityId: string, draft: ClosureDraft) {
    return this.editor.editAt(caller, facilityId, async edit => {
      const facility = await edit.readFacility();
      refuseFaults(closureFaults(draft, facility.closures, edit.today));
      const closure = await edit.tx
        .insert(closures)
        .values({...draft, facilityId})
        .returning()
        .then(onlyRow);
      return announce(edit, 'closure_added', facility, closure);
    });
  }

  lift(caller: StaffCaller, facilityId: string, id: string) {
    return this.editor.editAt(caller, facilityId, async edit => {
      const facility = await edit.readFacility();
      const closure = withId(facility.closures, id);
      await edit.tx.delete(closures).where(eq(closures.id, id));
      return announce(edit, 'closure_lifted', facility, closure);
    });
  }
}
