// This folder holds what an edit must respect, from a form or from a spreadsheet.
import type {ManagedFacility} from '../../contracts/managed-catalogue';
import type {Localized} from '../../contracts/values';
import type {CatalogueFailureCode} from '../../failures/catalogue';
import {foldText} from '../../text/search';

/** A broken rule, and the field of the draft to show it beside. */
export interface Fault {
  code: CatalogueFailureCode;
  field: string;
}

export type Offer = Pick<ManagedFacility, 'openingHours' | 'plans' | 'slots'>;

/** A draft has an id when it replaces something. */
export type Edit<Draft> = Draft & {id?: string};

export function faultIf(
  broken: boolean,
  code: CatalogueFailureCode,
  field: string,
): Fault[] {
  return broken ? [{code, field}] : [];
}

export function isLive(item: {archived: boolean}): boolean {
  return !item.archived;
}

export function haveSameName(a: Localized, b: Localized): boolean {
  return foldText(a.fr) === foldText(b.fr);
}

/** The places of the items that clash with an earlier one. */
export function clashes<Item>(
  items: readonly Item[],
  clash: (a: Item, b: Item) => boolean,
): number[] {
  return items.flatMap((item, index) =>
    items.slice(0, index).some(earlier => clash(earlier, item)) ? [index] : [],
  );
}
