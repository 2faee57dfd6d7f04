import type {Transaction} from '../../database/database';
import type {Moment} from '../../time/network-clock';
import type {StaffCaller} from '../staff-caller';
import type {Table} from './files/table';
import type {Findings} from './findings';

export interface ImportContext {
  importId: string;
  tx: Transaction;
  caller: StaffCaller;
  moment: Moment;
  findings: Findings;
  /** False in a preview, and from the first problem on. */
  maySave(): boolean;
  onProgress(fraction: number): void;
}

/**
 * First reads the cells, which takes no database and so holds no lock; then checks
 * and saves the rows. A problem reported at any point undoes what was saved.
 */
export type Importer = (
  tables: readonly Table[],
  findings: Findings,
) => (context: ImportContext) => Promise<void>;
