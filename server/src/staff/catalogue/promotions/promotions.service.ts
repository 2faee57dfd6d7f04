import type {PromotionDraft} from '@douz/domain/contracts/catalogue-drafts';
import type {Created, Removal} from '@douz/domain/contracts/managed-catalogue';
import {invalidField} from '@douz/domain/failures/fields';
import {Refusal} from '@douz/domain/failures/refusal';
import {mayEditPromotion} from '@douz/domain/rules/catalogue/network';
import {Injectable} from '@nestjs/common';
import {eq, inArray} from 'drizzle-orm';
import {facilities, promotions} from '../../../catalogue/catalogue.tables';
import {Database, type Transaction} from '../../../database/database';
import {onlyRow} from '../../../database/rows';
import type {StaffCaller} from '../../staff-caller';
import {deleteOrArchive, lockUnsold, unarchive} from '../archive';
import {CatalogueEditor, withId} from '../catalogue-editor';
import {readPromotions} from './promotions.queries';

function checkReach(caller: StaffCaller, promotion: PromotionDraft): void {
  if (!mayEditPromotion(promotion, caller.facilityId)) {
    throw new Refusal('forbidden');
  }
}

async function editable(tx: Transaction, caller: StaffCaller, id: string) {
  const promotion = withId(await readPromotions(tx, caller.facilityId), id);
  checkReach(caller, promotion);
  return promotion;
}

async function checkDraft(
  tx: Transaction,
  caller: StaffCaller,
  draft: PromotionDraft,
) {
  checkReach(caller, draft);
  const known = await tx.$count(
    facilities,
    inArray(facilities.id, draft.facilityIds),
  );
  if (known < draft.facilityIds.length) {
    throw invalidField('facilityIds', 'invalid');
  }
}

@Injectable()
export class PromotionsService {
  constructor(
    private readonly db: Database,
    private readonly editor: CatalogueEditor,
  ) {}

  list(caller: StaffCaller) {
    return readPromotions(this.db, caller.facilityId);
  }

  add(caller: StaffCaller, draft: PromotionDraft): Promise<Created> {
    return this.editor.edit(caller, async ({tx, audit}) => {
      await checkDraft(tx, caller, draft);
      const created = await tx
        .insert(promotions)
        .values(draft)
        .returning({id: promotions.id})
        .then(onlyRow);
      await audit('promotion_added', created.id, draft.titles);
      return created;
    });
  }

  /** Orders hold their own copy of the terms, so none of them changes. */
  change(caller: StaffCaller, id: string, draft: PromotionDraft) {
    return this.editor.edit(caller, async ({tx, audit}) => {
      await editable(tx, caller, id);
      await checkDraft(tx, caller, draft);
      await tx.update(promotions).set(draft).where(eq(promotions.id, id));
      await audit('promotion_changed', id, draft.titles);
    });
  }

  remove(caller: StaffCaller, id: string): Promise<Removal> {
    return this.editor.edit(caller, async ({tx, now, audit}) => {
      if (!(await editable(tx, caller, id)).sold) {
        await lockUnsold(tx, promotions, id);
      }
      const promotion = await editable(tx, caller, id);
      const outcome = await deleteOrArchive(tx, promotions, promotion, now);
      await audit(`promotion_${outcome}`, id, promotion.titles);
      return {outcome};
    });
  }

  restore(caller: StaffCaller, id: string) {
    return this.editor.edit(caller, async ({tx, audit}) => {
      const {titles} = await editable(tx, caller, id);
      await unarchive(tx, promotions, id);
      await audit('promotion_restored', id, titles);
    });
  }
}
