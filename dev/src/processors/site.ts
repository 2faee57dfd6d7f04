import {directionOf, preferredLanguage} from '@douz/domain/format/language';
import {html, Html} from '@douz/server/markup/html';

const STYLE = new Html(`<style>
  body {margin: 0; background: #fff; color: #14213d; font: 16px/1.5 system-ui, sans-serif}
  main {max-width: 380px; margin: auto; padding: 24px}
  h1 {margin: 0; font-size: 20px}
  small {display: block; margin: 16px 0; padding: 12px; border-radius: 6px; background: #fff4cc}
  strong {display: block; margin: 24px 0; font-size: 30px; text-align: center}
  button {width: 100%; margin-bottom: 12px; padding: 13px; border: 1px solid #14213d; border-radius: 6px; background: #fff; color: inherit; font: inherit}
  button:first-of-type {background: #14213d; color: #fff}
</style>`);

/** Plain on purpose: it must not be taken for the app, or for a bank. */
export function standInPage(
  processor: string,
  languageTag: string,
  body: Html,
): string {
  const language = preferredLanguage([languageTag]);
  return html`<!doctype html>
    <html lang="${language}" dir="${directionOf(language)}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>${processor}</title>
      ${STYLE}
      <main>
        <h1>${processor}</h1>
        <small lang="en" dir="ltr">A local stand-in. It asks for no card and moves no money.</small>
        ${body}
      </main>
    </html>`.text;
}
