import type {ImportRequest, ImportRun} from '@douz/domain/contracts/imports';
import type {Language} from '@douz/domain/contracts/values';
import {found, Refusal} from '@douz/domain/failures/refusal';
import {HOUR, SECOND, toIso} from '@douz/domain/rules/time';
import {Injectable} from '@nestjs/common';
import {and, desc, eq, getTableColumns, lt, ne, type SQL} from 'drizzle-orm';
import {Database} from '../../database/database';
import {onlyRow} from '../../database/rows';
import {NetworkClock} from '../../time/network-clock';
import {csvFile} from '../spreadsheet-files';
import type {StaffCaller} from '../staff-caller';
import {staff} from '../staff.tables';
import {referenceRows} from './downloads/references';
import {ImportQueue} from './import-queue';
import {imports} from './imports.tables';

const LONGEST_SILENCE = 30 * SECOND;
const MOST_LISTED = 100;

@Injectable()
export class ImportsService {
  constructor(
    private readonly db: Database,
    private readonly clock: NetworkClock,
    private readonly queue: ImportQueue,
  ) {}

  async start(
    caller: StaffCaller,
    request: ImportRequest,
    bytes: Buffer,
    language: Language,
  ): Promise<ImportRun> {
    const moment = this.clock.read();
    // Previews and refusals quote the file, so they are not kept.
    await this.db
      .delete(imports)
      .where(
        and(
          ne(imports.status, 'applied'),
          lt(imports.heardAt, moment.now - HOUR),
        ),
      );
    const {id} = await this.db
      .insert(imports)
      .values({
        ...request,
        staffId: caller.id,
        facilityId: caller.facilityId,
        createdAt: moment.now,
        heardAt: moment.now,
      })
      .returning({id: imports.id})
      .then(onlyRow);
    try {
      this.queue.add({...request, id, bytes, caller, language, moment});
    } catch (refusal) {
      await this.db.delete(imports).where(eq(imports.id, id));
      throw refusal;
    }
    return this.read(caller, id);
  }

  async read(caller: StaffCaller, id: string): Promise<ImportRun> {
    const [run] = await this.select(caller, eq(imports.id, id));
    return found(run);
  }

  listApplied(caller: StaffCaller): Promise<ImportRun[]> {
    return this.select(caller, eq(imports.status, 'applied'));
  }

  async references(caller: StaffCaller, id: string, language: Language) {
    const {kind, status} = await this.read(caller, id);
    if (kind !== 'members' || status !== 'applied') {
      throw new Refusal('not_found');
    }
    return csvFile(
      'references.csv',
      referenceRows(this.db, id, language),
      language,
    );
  }

  private async select(caller: StaffCaller, which: SQL): Promise<ImportRun[]> {
    const {staffId, facilityId, subscriptionIds, ...columns} =
      getTableColumns(imports);
    const rows = await this.db
      .select({...columns, staffName: staff.fullName})
      .from(imports)
      .innerJoin(staff, eq(staff.id, staffId))
      .where(
        and(
          which,
          caller.facilityId ? eq(facilityId, caller.facilityId) : undefined,
        ),
      )
      .orderBy(desc(imports.createdAt))
      .limit(MOST_LISTED);
    const silentSince = this.clock.now() - LONGEST_SILENCE;
    return rows.map(({heardAt, status, createdAt, ...run}) => ({
      ...run,
      createdAt: toIso(createdAt),
      status:
        status === 'running' && heardAt < silentSince ? 'interrupted' : status,
    }));
  }
}
