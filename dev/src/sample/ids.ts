const KINDS = [
  'activity',
  'facility',
  'plan',
  'slot',
  'promotion',
  'closure',
  'gate',
] as const;

/** The same id on every run, so that tests and bookmarks can name a sample. */
export function sampleId(kind: (typeof KINDS)[number], serial: number): string {
  const series = String(KINDS.indexOf(kind) + 1).padStart(8, '0');
  return `${series}-0000-4000-8000-${String(serial).padStart(12, '0')}`;
}

/** Goes round a list, to vary the samples without chance. */
export function nth<Items extends readonly [unknown, ...unknown[]]>(
  items: Items,
  index: number,
): Items[number] {
  return items[index % items.length] ?? items[0];
}
