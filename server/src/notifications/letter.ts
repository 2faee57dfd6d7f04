import type {Language} from '@douz/domain/contracts/values';

export type Fact = readonly [label: string, value: string];

/** An e-mail, in plain text throughout. */
export interface Letter {
  language: Language;
  subject: string;
  paragraphs: readonly string[];
  /** Shown large, after the paragraphs. */
  code?: string;
  facts?: readonly Fact[];
  link?: {label: string; url: string};
  /** Small print. */
  note?: string;
  attachments?: {filename: string; content: Buffer}[];
}

export function letterText(
  letter: Letter,
  signature: readonly string[],
): string {
  const {language, paragraphs, code, facts = [], link, note} = letter;
  const colon = language === 'fr' ? '\u00a0: ' : ': ';
  return [
    ...paragraphs,
    code,
    facts.map(fact => fact.join(colon)).join('\n'),
    link && `${link.label}\n${link.url}`,
    note,
    ['-- ', ...signature].join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
