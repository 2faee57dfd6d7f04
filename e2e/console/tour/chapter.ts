import type {Backstage} from '@douz/dev/backstage/backstage';
import type {Parent} from '../../app/support/parent';
import type {Wording} from '../../harness/finder';
import type {Watchdog} from '../../harness/watchdog';
import type {Desk} from '../support/desk';
import type {OpenAs} from '../support/test';

export interface Tour {
  desk: Desk;
  openAs: OpenAs;
  parent: Parent;
  backstage: Backstage;
  watchdog: Watchdog;
  /** Stops at a page, once it shows these words and has nothing left to load. */
  show(name: string, ...landmark: Wording): Promise<void>;
  /** Stops at the dialog that has just been opened, then closes it. */
  showDialog(name: string): Promise<void>;
}

export const PHONE = {width: 360, height: 740};
