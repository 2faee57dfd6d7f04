import type {ImportProblem} from '@douz/domain/contracts/imports';

export interface Line {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

/** A CSV file or one sheet of a workbook, as trimmed text, without its empty rows. */
export interface Sheet {
  name?: string;
  /** For CSV. */
  delimiter?: string;
  lines: Line[];
}

/** A problem that stops the file from being read at all. */
export class UnusableFile extends Error {
  constructor(readonly problem: ImportProblem) {
    super(problem.code);
  }
}
