import * as z from 'zod';
import {
  catalogueFailures,
  type CatalogueFailureCode,
} from '../failures/catalogue';
import {tableNames, type TableName} from './import-columns';
import {lineSchema} from './typed';
import {idSchema, instantSchema} from './values';

export const LARGEST_IMPORT_BYTES = 20_000_000;
export const MOST_IMPORT_ROWS = 60_000;
export const MOST_PROBLEMS_LISTED = 200;

export const importKinds = ['catalogue', 'members'] as const;
export type ImportKind = (typeof importKinds)[number];

/** In the order in which they are read. */
export const tablesOfKind: Record<ImportKind, readonly TableName[]> = {
  catalogue: ['facilities', 'plans', 'slots'],
  members: ['members'],
};

export const importRequestSchema = z.object({
  kind: z.enum(importKinds),
  /** A preview checks everything and saves nothing. */
  mode: z.enum(['preview', 'apply']),
  fileName: lineSchema(255),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

export const templateNameSchema = z.enum([
  ...importKinds.map(kind => `${kind}.xlsx` as const),
  ...tableNames.map(table => `${table}.csv` as const),
]);
export type TemplateName = z.infer<typeof templateNameSchema>;

const fileProblems = [
  'not_utf8',
  'old_excel',
  'unreadable_file',
  'broken_quotes',
  'too_much_data',
  'too_many_rows',
  'too_many_items',
  'no_header',
  'wrong_kind',
  'no_rows',
  'missing_column',
  'repeated_column',
  'extra_cells',
] as const;

const cellProblems = [
  'required',
  'too_long',
  'invalid',
  'garbled_text',
  'formula_error',
  'invalid_name',
  'invalid_phone',
  'invalid_number',
  'ambiguous_number',
  'out_of_range',
  'invalid_amount',
  'invalid_duration',
  'invalid_date',
  'date_as_number',
  'short_year',
  'month_first',
  'future_date',
  'invalid_time',
  'invalid_hours',
  'invalid_weekday',
  'invalid_slots',
  'ends_before_start',
] as const;

const rowProblems = [
  'unknown_facility',
  'ambiguous_facility',
  'not_your_facility',
  'unknown_activity',
  'unknown_plan',
  'ambiguous_name',
  'unknown_slot',
  'no_plan_for_slot',
  'too_many_bands',
  'differs_from_row',
  'no_rate',
  'wrong_slot_count',
  'slots_overlap',
  'already_subscribed',
  'slot_full',
] as const;

export const importProblemCodeSchema = z.enum([
  ...fileProblems,
  ...cellProblems,
  ...rowProblems,
  ...(Object.keys(catalogueFailures) as CatalogueFailureCode[]),
]);

const importProblemSchema = z.object({
  code: importProblemCodeSchema,
  /** Absent for CSV. */
  sheet: z.string().optional(),
  /** As a spreadsheet numbers it. */
  row: z.int().optional(),
  /** The title as the file spells it; for `missing_column`, as the template does. */
  column: z.string().optional(),
  value: z.string().optional(),
  /** What the code speaks of: the other row, the seats taken, the slots needed. */
  figure: z.number().optional(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;
export type ImportProblemCode = ImportProblem['code'];

const tallySchema = z.object({
  subject: z.enum([...tableNames, 'activities']),
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
});
export type Tally = z.infer<typeof tallySchema>;

/** A table's first rows as they were understood, in the caller's language. */
const tablePreviewSchema = z.object({
  table: z.enum(tableNames),
  sheet: z.string().optional(),
  rowCount: z.int(),
  columns: z.array(z.string()),
  rows: z.array(z.object({row: z.int(), cells: z.array(z.string())})),
  ignoredColumns: z.array(z.string()),
});
export type TablePreview = z.infer<typeof tablePreviewSchema>;

const importReportSchema = z.object({
  tallies: z.array(tallySchema),
  previews: z.array(tablePreviewSchema),
  ignoredSheets: z.array(z.string()),
  problemCount: z.int(),
  problems: z.array(importProblemSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** Only `applied` has saved anything. */
const importStatuses = [
  'running',
  'rejected',
  'previewed',
  'applied',
  'interrupted',
] as const;
export type ImportStatus = (typeof importStatuses)[number];

export const importRunSchema = z.object({
  id: idSchema,
  kind: importRequestSchema.shape.kind,
  mode: importRequestSchema.shape.mode,
  fileName: z.string(),
  staffName: z.string(),
  createdAt: instantSchema,
  status: z.enum(importStatuses),
  percent: z.int(),
  report: importReportSchema.nullable(),
});
export type ImportRun = z.infer<typeof importRunSchema>;

export const importActions = [
  'catalogue_imported',
  'members_imported',
] as const;
