import type {
  DenialReason,
  Scan,
  ScanVerdict,
} from '@douz/domain/contracts/access';
import {Refusal} from '@douz/domain/failures/refusal';
import {windowDenial} from '@douz/domain/rules/passes';
import {Inject, Injectable, type OnApplicationShutdown} from '@nestjs/common';
import {droppingSilent, openPool} from '../database/database';
import {fingerprintOf} from '../secrets/bearer-secrets';
import {SETTINGS, type Settings} from '../settings/settings';
import {NetworkClock} from '../time/network-clock';
import {PassCodec} from './pass-codec';
import {
  GATE_SCAN,
  scanValues,
  STAFF_SCAN,
  type Presented,
} from './scan-statement';

export interface StaffPost {
  staffId: string;
  facilityId: string;
}

type Scanner = {gateKey: string} | StaffPost;

export interface Judgement {
  /** Null when entry is granted. */
  reason: DenialReason | null;
  subscriptionId: string | null;
}

export function verdictOf({reason}: Judgement): ScanVerdict {
  return reason ? {result: 'denied', reason} : {result: 'granted'};
}

@Injectable()
export class ScansService implements OnApplicationShutdown {
  // Its own connections, so that a rush of orders never keeps a gate waiting for one.
  private readonly pool;

  constructor(
    private readonly clock: NetworkClock,
    private readonly codec: PassCodec,
    @Inject(SETTINGS) {databaseUrl, databasePoolSize}: Settings,
  ) {
    const max = Math.ceil(databasePoolSize / 2);
    this.pool = droppingSilent(openPool(databaseUrl, {max}));
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }

  scan(scanner: Scanner, {scanId, token}: Scan): Promise<Judgement> {
    const claims = this.codec.read(token);
    const denial = claims
      ? windowDenial(claims.exp, this.clock.now())
      : 'invalid_token';
    return this.judge(scanner, scanId, {...claims, denial});
  }

  /** Applies every rule but the token's, and stores the visit. */
  private async judge(
    scanner: Scanner,
    scanId: string,
    presented: Presented,
  ): Promise<Judgement> {
    const [statement, who] =
      'gateKey' in scanner
        ? [GATE_SCAN, fingerprintOf(scanner.gateKey)]
        : [STAFF_SCAN, [scanner.staffId, scanner.facilityId]];
    const values = [
      who,
      ...scanValues(scanId, presented, this.clock.now(), this.clock.zone),
    ];
    const {rows} = await this.pool.query<Judgement>({...statement, values});
    if (!rows[0]) {
      throw new Refusal('unauthenticated');
    }
    return rows[0];
  }
}
