import type {ImportRequest, ImportStatus} from '@douz/domain/contracts/imports';
import type {Language} from '@douz/domain/contracts/values';
import {eq, TransactionRollbackError} from 'drizzle-orm';
import type {Database, Queryable} from '../../database/database';
import {expireLapsedOrders} from '../../orders/order-state';
import type {Moment} from '../../time/network-clock';
import {recordAudit} from '../audit/record-audit';
import {lockCatalogue} from '../catalogue/lock-catalogue';
import type {StaffCaller} from '../staff-caller';
import {importCatalogue} from './catalogue/import-catalogue';
import {readTables} from './files/read-tables';
import {UnusableFile} from './files/sheet';
import {Findings} from './findings';
import {imports} from './imports.tables';
import {importMembers} from './members/import-members';

export interface ImportJob extends ImportRequest {
  id: string;
  bytes: Buffer;
  caller: StaffCaller;
  language: Language;
  moment: Moment;
}

const importers = {catalogue: importCatalogue, members: importMembers};

/** The percentage that is done once the file, then its cells, have been read. */
const DONE = {file: 15, cells: 30};

/** Runs an import to its end and records how it went. It saves every row or none. */
export async function runImport(
  db: Database,
  {id, kind, mode, bytes, caller, moment, ...job}: ImportJob,
  onProgress: (percent: number) => void,
): Promise<void> {
  const findings = new Findings(job.language);
  const {report} = findings;
  const maySave = () => mode === 'apply' && !findings.hasProblems;
  const conclude = (on: Queryable, status: ImportStatus) =>
    on
      .update(imports)
      .set({status, report, percent: 100})
      .where(eq(imports.id, id));

  try {
    const tables = await readTables(bytes, kind, findings);
    onProgress(DONE.file);
    const takeIn = importers[kind](
      findings.hasProblems ? [] : tables,
      findings,
    );
    onProgress(DONE.cells);

    // A lapsed order must not count as something that a member already holds.
    await expireLapsedOrders(db, moment.now);
    await db.transaction(async tx => {
      if (mode === 'apply') {
        await lockCatalogue(tx);
      }
      await takeIn({
        importId: id,
        tx,
        caller,
        moment,
        findings,
        maySave,
        onProgress: share => onProgress(DONE.cells + share * (99 - DONE.cells)),
      });
      if (!maySave()) {
        tx.rollback();
      }
      await recordAudit(tx, {
        by: caller,
        at: moment.now,
        action: `${kind}_imported`,
        facilityId: caller.facilityId,
        subjectId: id,
        label: job.fileName,
        count: report.tallies.reduce(
          (sum, {added, changed}) => sum + added + changed,
          0,
        ),
      });
      // This report is kept for good, so it keeps nobody's name.
      report.previews = [];
      await conclude(tx, 'applied');
    });
  } catch (error) {
    if (error instanceof UnusableFile) {
      findings.add(error.problem);
    } else if (!(error instanceof TransactionRollbackError)) {
      throw error;
    }
    await conclude(db, findings.hasProblems ? 'rejected' : 'previewed');
  }
}
