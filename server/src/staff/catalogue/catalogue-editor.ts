import type {
  CatalogueAction,
  ManagedFacility,
} from '@douz/domain/contracts/managed-catalogue';
import type {Localized} from '@douz/domain/contracts/values';
import {found, Refusal} from '@douz/domain/failures/refusal';
import type {Fault} from '@douz/domain/rules/catalogue/faults';
import {Injectable} from '@nestjs/common';
import {Database, type Transaction} from '../../database/database';
import {NetworkClock, type Moment} from '../../time/network-clock';
import {recordAudit} from '../audit/record-audit';
import {checkWorksAt, type StaffCaller} from '../staff-caller';
import {lockCatalogue} from './lock-catalogue';
import {readManagedFacility} from './managed-facilities';

export interface Edit extends Moment {
  tx: Transaction;
  audit(
    action: CatalogueAction,
    subjectId: string,
    label: Localized,
  ): Promise<void>;
}

export interface FacilityEdit extends Edit {
  /** Call it after locking what a sale could be changing. */
  readFacility(): Promise<ManagedFacility>;
}

export function refuseFaults([fault]: readonly Fault[]): void {
  if (fault) {
    throw new Refusal(fault.code, {field: fault.field});
  }
}

export function withId<Item extends {id: string}>(
  items: readonly Item[],
  id: string,
): Item {
  return found(items.find(item => item.id === id));
}

/** Runs each change in a transaction that holds the catalogue's lock. */
@Injectable()
export class CatalogueEditor {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
  ) {}

  edit<Result>(
    by: StaffCaller,
    change: (edit: Edit) => Promise<Result>,
    facilityId = by.facilityId,
  ): Promise<Result> {
    return this.db.transaction(async tx => {
      await lockCatalogue(tx);
      const moment = this.clock.read();
      const entry = {by, at: moment.now, facilityId};
      return change({
        ...moment,
        tx,
        audit: (action, subjectId, label) =>
          recordAudit(tx, {...entry, action, subjectId, label}),
      });
    });
  }

  editAt<Result>(
    by: StaffCaller,
    facilityId: string,
    change: (edit: FacilityEdit) => Promise<Result>,
  ): Promise<Result> {
    checkWorksAt(by, facilityId);
    return this.edit(
      by,
      edit =>
        change({
          ...edit,
          readFacility: () => readManagedFacility(edit.tx, edit, facilityId),
        }),
      facilityId,
    );
  }
}
