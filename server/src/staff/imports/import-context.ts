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
}

/** Writes what was checked. It may still report a problem, which undoes everything. */
type Save = (onProgress: (fraction: number) => void) => Promise<void>;

/** Compares the rows with the database, and writes nothing. */
type Check = (context: ImportContext) => Promise<Save>;

/** Reads the cells, which takes no database and so holds no lock. */
export type Importer = (tables: readonly Table[], findings: Findings) => Check;
