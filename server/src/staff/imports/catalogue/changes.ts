import {isDeepStrictEqual} from 'node:util';
import type {Tally} from '@douz/domain/contracts/imports';
import type {Localized} from '@douz/domain/contracts/values';
import {UnusableFile} from '../files/sheet';

/** The network's facilities or activities; one facility's plans or slots. */
const LONGEST_LIST = 2000;

/** An import never renames, and a translation left empty keeps the one there is. */
export function mergedNames(
  known: Localized | undefined,
  fr: string,
  ar?: string,
  en?: string,
): Localized {
  return {fr, ...known, ...(ar && {ar}), ...(en && {en})};
}

/** What a file does to the items of one subject. It edits them in place, in memory. */
export class Changes<Item extends object> {
  private readonly outcomes = new Map<
    Item,
    'added' | 'changed' | 'unchanged'
  >();

  constructor(private readonly subject: Tally['subject']) {}

  add(list: Item[], item: Item): Item {
    if (list.length >= LONGEST_LIST) {
      throw new UnusableFile({code: 'too_many_items', figure: LONGEST_LIST});
    }
    list.push(item);
    this.outcomes.set(item, 'added');
    return item;
  }

  update(item: Item, values: Partial<Item>): Item {
    if ((this.outcomes.get(item) ?? 'unchanged') === 'unchanged') {
      const isSame = isDeepStrictEqual(item, {...item, ...values});
      this.outcomes.set(item, isSame ? 'unchanged' : 'changed');
    }
    return Object.assign(item, values);
  }

  private having(outcome: string): Item[] {
    return [...this.outcomes.keys()].filter(
      item => this.outcomes.get(item) === outcome,
    );
  }

  get changed(): Item[] {
    return this.having('changed');
  }

  get toSave(): Item[] {
    return [...this.having('added'), ...this.changed];
  }

  get tally(): Tally {
    return {
      subject: this.subject,
      added: this.having('added').length,
      changed: this.changed.length,
      unchanged: this.having('unchanged').length,
    };
  }
}
