import type {Settings} from '@douz/server/settings/settings';
import type {NetworkClock} from '@douz/server/time/network-clock';
import type {Pool} from 'pg';

/** A running server whose database holds the generated network. */
export interface Deployment {
  url: string;
  settings: Settings;
  clock: NetworkClock;
  pool: Pool;
  facilities: number;
}
