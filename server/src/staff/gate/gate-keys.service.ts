import type {Gate, KeyedGate, NewGate} from '@douz/domain/contracts/gate';
import type {Scope} from '@douz/domain/contracts/money';
import {found} from '@douz/domain/failures/refusal';
import {toIso} from '@douz/domain/rules/time';
import {Inject, Injectable} from '@nestjs/common';
import {desc, eq} from 'drizzle-orm';
import {gates} from '../../access/access.tables';
import {Database} from '../../database/database';
import {onlyRow} from '../../database/rows';
import {drawSecret, fingerprintOf} from '../../secrets/bearer-secrets';
import {SETTINGS, type Settings} from '../../settings/settings';
import {NetworkClock} from '../../time/network-clock';
import {recordAudit} from '../audit/record-audit';
import {facilityOf} from '../facility-of';
import {checkWorksAt, type StaffCaller} from '../staff-caller';

type GateRow = typeof gates.$inferSelect;

function gateView({id, facilityId, name, createdAt, revokedAt}: GateRow): Gate {
  return {
    id,
    facilityId,
    name,
    createdAt: toIso(createdAt),
    revokedAt: revokedAt ? toIso(revokedAt) : null,
  };
}

function auditSubject({id, facilityId, name}: GateRow) {
  return {facilityId, subjectId: id, label: name};
}

@Injectable()
export class GateKeysService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async list(caller: StaffCaller, scope: Scope): Promise<Gate[]> {
    const rows = await this.db
      .select()
      .from(gates)
      .where(eq(gates.facilityId, await facilityOf(this.db, caller, scope)))
      .orderBy(desc(gates.revokedAt), gates.createdAt, gates.name);
    return rows.map(gateView);
  }

  add(by: StaffCaller, request: NewGate): Promise<KeyedGate> {
    const key = drawSecret('gate');
    const at = this.clock.now();
    return this.db.transaction(async tx => {
      const facilityId = await facilityOf(tx, by, request);
      const gate = onlyRow(
        await tx
          .insert(gates)
          .values({
            facilityId,
            name: request.name,
            fingerprint: fingerprintOf(key),
            createdAt: at,
          })
          .returning(),
      );
      await recordAudit(tx, {
        by,
        at,
        action: 'gate_added',
        ...auditSubject(gate),
      });
      const vguangUrl = `${this.settings.publicUrl}/gate/vguang/${key}`;
      return {...gateView(gate), key, vguangUrl};
    });
  }

  revoke(by: StaffCaller, id: string): Promise<void> {
    return this.db.transaction(async tx => {
      const [row] = await tx
        .select()
        .from(gates)
        .where(eq(gates.id, id))
        .for('no key update');
      const gate = found(row);
      checkWorksAt(by, gate.facilityId);
      if (gate.revokedAt) {
        return;
      }
      const at = this.clock.now();
      await tx.update(gates).set({revokedAt: at}).where(eq(gates.id, id));
      await recordAudit(tx, {
        by,
        at,
        action: 'gate_revoked',
        ...auditSubject(gate),
      });
    });
  }
}
