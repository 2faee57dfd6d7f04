import {
  columnTitles,
  type ImportColumn,
  type TableName,
} from '@douz/domain/contracts/import-columns';
import {
  MOST_PROBLEMS_LISTED,
  type ImportProblem,
  type ImportProblemCode,
  type ImportReport,
} from '@douz/domain/contracts/imports';
import type {Language} from '@douz/domain/contracts/values';
import type {Line} from './files/sheet';
import type {Table} from './files/table';

export interface Place {
  table: Table;
  line: Line;
}

/** A line whose cells have all been understood. */
export interface Row<Values> extends Place {
  values: Values;
}

/** A file's own text, cut short and without what PostgreSQL cannot store. */
export function excerpt(text: string): string {
  return text.slice(0, 80).replace(/[\p{Cc}\p{Cs}]/gu, ' ');
}

/** Gathers the report of one import. */
export class Findings {
  readonly report: ImportReport = {
    tallies: [],
    previews: [],
    ignoredSheets: [],
    problemCount: 0,
    problems: [],
  };

  private readonly faultedTables = new Set<TableName>();

  constructor(readonly language: Language) {}

  get hasProblems(): boolean {
    return this.report.problemCount > 0;
  }

  faultedAny(...tables: TableName[]): boolean {
    return tables.some(table => this.faultedTables.has(table));
  }

  add({sheet, column, value, ...problem}: ImportProblem): void {
    this.report.problemCount += 1;
    if (this.report.problemCount <= MOST_PROBLEMS_LISTED) {
      const quote = (text?: string) => (text ? excerpt(text) : undefined);
      this.report.problems.push({
        ...problem,
        sheet: quote(sheet),
        column: quote(column),
        value: quote(value),
      });
      this.report.problems.sort(
        (a, b) =>
          (a.sheet ?? '').localeCompare(b.sheet ?? '') ||
          (a.row ?? 0) - (b.row ?? 0),
      );
    }
  }

  /** Gives undefined, so that a failed look-up can return it. */
  refuse(
    {table, line}: Place,
    column: ImportColumn,
    code: ImportProblemCode,
    figure?: number,
  ): undefined {
    this.faultedTables.add(table.name);
    const position = table.columns.indexOf(column);
    this.add({
      code,
      sheet: table.sheet.name,
      row: line.number,
      column:
        table.header.cells[position] ?? columnTitles[column][this.language],
      value: line.cells[position],
      figure,
    });
  }
}
