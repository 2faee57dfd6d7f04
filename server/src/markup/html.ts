import {escapeUTF8} from 'entities';

export class Html {
  constructor(readonly text: string) {}
}

type Part = string | Html | readonly Html[];

function textOf(part: Part): string {
  return typeof part === 'string'
    ? escapeUTF8(part)
    : [part]
        .flat()
        .map(({text}) => text)
        .join('');
}

/** A template whose strings are always escaped, so users' text stays text. */
export function html(fixed: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(String.raw({raw: fixed}, ...parts.map(textOf)));
}

export function hiddenInputs(fields: Record<string, string>): Html[] {
  return Object.entries(fields).map(
    ([name, value]) =>
      html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}
