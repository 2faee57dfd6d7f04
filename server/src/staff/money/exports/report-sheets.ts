import type {
  Fill,
  FillReport,
  SplitTakings,
  Takings,
  TakingsReport,
  TakingsView,
  VisitsReport,
} from '@douz/domain/contracts/money';
import type {Language, Localized} from '@douz/domain/contracts/values';
import {writeWeekday} from '@douz/domain/format/dates';
import {inLanguage} from '@douz/domain/format/language';
import {percentFilled} from '@douz/domain/rules/fill';
import {sheetTexts} from './report-sheets.texts';
import type {Sheet} from './sheet-file';

type Heading = Parameters<ReturnType<typeof sheetTexts>>[0];

const PLACE = ['facility', 'city'] as const;
const TAKINGS = ['receipts', 'received', 'refunded', 'net'] as const;
const PAID_BY = ['cash', 'cmi', 'fatourati'] as const;
const FILL = ['capacity', 'booked', 'fill'] as const;

function sheet(
  language: Language,
  headings: Heading[],
  rows: Sheet['rows'],
): Sheet {
  const t = sheetTexts(language);
  return {headers: headings.map(heading => t(heading)), rows};
}

const placeCells = (
  row: {facilityNames: Localized; cityNames: Localized},
  language: Language,
) =>
  [row.facilityNames, row.cityNames].map(names => inLanguage(names, language));

const takingsCells = ({receipts, received, refunded, net}: Takings) => [
  receipts,
  ...[received, refunded, net].map(dirhams => ({dirhams})),
];

const splitCells = (row: SplitTakings) => [
  ...takingsCells(row),
  ...PAID_BY.map(tender => ({dirhams: row.netByTender[tender] ?? 0})),
];

const fillCells = (row: Fill) => [row.capacity, row.booked, percentFilled(row)];

export function takingsSheet(
  report: TakingsReport,
  view: TakingsView,
  language: Language,
): Sheet {
  const t = sheetTexts(language);
  switch (view) {
    case 'day':
      return sheet(
        language,
        ['date', ...TAKINGS, ...PAID_BY],
        report.byDay.map(row => [{date: row.date}, ...splitCells(row)]),
      );
    case 'facility':
      return sheet(
        language,
        [...PLACE, ...TAKINGS, ...PAID_BY],
        report.byFacility.map(row => [
          ...placeCells(row, language),
          ...splitCells(row),
        ]),
      );
    case 'method':
      return sheet(
        language,
        ['method', ...TAKINGS],
        report.byTender.map(row => [t(row.tender), ...takingsCells(row)]),
      );
  }
}

export function visitsSheet({byHour}: VisitsReport, language: Language): Sheet {
  return sheet(
    language,
    ['hour', 'visits'],
    byHour.map(row => [row.hour, row.visits]),
  );
}

export function facilityFillSheet(
  {byFacility}: FillReport,
  language: Language,
): Sheet {
  return sheet(
    language,
    [...PLACE, ...FILL],
    byFacility.map(row => [...placeCells(row, language), ...fillCells(row)]),
  );
}

export function slotFillSheet({bySlot}: FillReport, language: Language): Sheet {
  return sheet(
    language,
    ['activity', 'weekday', 'start', 'end', ...FILL],
    bySlot.map(row => [
      inLanguage(row.activityNames, language),
      writeWeekday(row.weekday, language),
      row.start,
      row.end,
      ...fillCells(row),
    ]),
  );
}
