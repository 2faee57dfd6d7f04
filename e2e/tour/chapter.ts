import type {Backstage} from '@douz/dev/backstage/backstage';
import type {Wording} from '../harness/finder';
import type {Watchdog} from '../harness/watchdog';
import type {App} from '../app/support/app';
import type {Parent} from '../app/support/parent';

export interface Tour {
  app: App;
  parent: Parent;
  backstage: Backstage;
  watchdog: Watchdog;
  /** Stops at a screen, once it shows these words and has nothing left to load. */
  show(name: string, ...landmark: Wording): Promise<void>;
  /** Stops at a screen while it loads. */
  showLoading(name: string): Promise<void>;
}
