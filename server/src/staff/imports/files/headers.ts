import {
  columnTitles,
  importTables,
  tableNames,
  type ImportColumn,
  type TableName,
} from '@douz/domain/contracts/import-columns';
import {foldText} from '@douz/domain/text/search';

/** How far down a header may stand, under a title and notes. */
export const HEADER_SEARCH_ROWS = 30;

/** What offices write in place of the template's titles. */
const OTHER_TITLES: Partial<Record<ImportColumn, string>> = {
  facility: 'center|nom du centre|établissement|complexe|اسم المركز|مركز',
  phone:
    'tél|n° tél|n° de téléphone|numéro de téléphone|gsm|mobile|portable|phone number|رقم الهاتف',
  lat: 'lat',
  lng: 'lng|lon|long',
  activity: 'discipline|sport|الرياضة',
  plan: 'abonnement|type d’abonnement|الاشتراك',
  plans: 'formule|plan|الباقة',
  durationMonths: 'durée|durée en mois|mois|duration|months|المدة',
  slotsPerWeek: 'séances par semaine|slots per week|الحصص في الأسبوع',
  minAge: 'âge min|min age',
  maxAge: 'âge max|max age',
  price:
    'prix|prix dh|tarif|montant|montant payé|price|amount|الثمن|السعر|المبلغ',
  weekday: 'weekday',
  start: 'début|heure début|start|البداية',
  end: 'fin|heure fin|end|النهاية',
  capacity: 'capacité|nombre de places|capacity|السعة',
  fullName:
    'nom|nom et prénom|prénom et nom|nom prénom|nom de famille|name|last name|surname|الاسم|الاسم والنسب|الاسم العائلي|النسب',
  birthDate: 'naissance|date naissance|né(e) le|né le|birth date|تاريخ الميلاد',
  slots: 'créneau|séances|slot|الموعد|الحصص',
  startDate: 'début|date début|start|البداية',
  endDate: 'fin|date fin|échéance|date d’expiration|end|النهاية|تاريخ الانتهاء',
};

/** Without case, accents, spaces or punctuation. */
const keyOf = (title: string) => foldText(title).replace(/[^\p{L}\p{N}]/gu, '');

function dictionaryOf(table: TableName): Map<string, ImportColumn> {
  const {required, optional} = importTables[table];
  // Many lists keep the first name apart; the template does not ask for it.
  const extra = table === 'members' ? (['firstName'] as const) : [];
  return new Map(
    [...required, ...optional, ...extra].flatMap(column =>
      [
        ...Object.values(columnTitles[column]),
        ...(OTHER_TITLES[column]?.split('|') ?? []),
      ].map(title => [keyOf(title), column] as const),
    ),
  );
}

const dictionaries = new Map(
  tableNames.map(table => [table, dictionaryOf(table)]),
);

/** The column that each cell names, if the row is read as this table's header. */
export function columnsNamed(
  table: TableName,
  cells: readonly string[],
): (ImportColumn | undefined)[] {
  return cells.map(cell => dictionaries.get(table)?.get(keyOf(cell)));
}

/** How many cells of a row are titles, for the table that suits it best. */
export function countTitles(cells: readonly string[]): number {
  return Math.max(
    ...tableNames.map(
      table => columnsNamed(table, cells).filter(Boolean).length,
    ),
  );
}
