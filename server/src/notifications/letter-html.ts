import {directionOf} from '@douz/domain/format/language';
import {palettes} from '@douz/domain/look/colours';
import {html, type Html} from '../markup/html';
import type {Fact, Letter} from './letter';

const colours = palettes.light;
const SMALL = `font-size:13px;line-height:20px;color:${colours['ink-soft']}`;
const CELL = `padding:10px 4px;border-top:1px solid ${colours.hairline};vertical-align:top`;

// Inline, and laid out with tables, since mail programs drop style sheets.
const style = {
  page: `margin:0;padding:24px 12px;background:${colours.page}`,
  column: `width:100%;max-width:520px;margin:auto;font:15px/24px Poppins,'IBM Plex Sans Arabic','Segoe UI',Tahoma,Arial,sans-serif;color:${colours.ink};word-break:break-word`,
  logo: `display:inline-block;margin:0 8px 16px;padding:6px 18px;border-radius:20px;background:${colours.lime};color:${colours['on-hue']};font-size:20px`,
  card: `padding:24px 24px 8px;border-radius:24px;background:${colours.raised}`,
  heading: 'margin:0 0 16px;font-size:20px;line-height:28px',
  paragraph: 'margin:0 0 16px',
  code: `margin:0 0 16px;padding:20px 8px;border-radius:16px;background:${colours['lime-tint']};text-align:center;font-size:28px;line-height:36px;font-weight:700;letter-spacing:3px`,
  facts:
    'width:100%;margin:0 0 16px;border-collapse:collapse;font-size:14px;line-height:20px',
  label: `${CELL};width:46%;font-weight:400;color:${colours['ink-soft']}`,
  value: `${CELL};font-weight:600`,
  button: `display:inline-block;margin:8px 0 24px;padding:12px 28px;border-radius:24px;background:${colours.action};color:${colours['on-action']};font-weight:600;text-decoration:none`,
  note: `margin:0 0 16px;${SMALL}`,
  signature: `padding:16px 24px;${SMALL}`,
};

function factTable(facts: readonly Fact[], isRightToLeft: boolean): Html {
  const start = isRightToLeft ? 'right' : 'left';
  const end = isRightToLeft ? 'left' : 'right';
  const rows = facts.map(
    ([label, value]) =>
      html`<tr>
        <th scope="row" align="${start}" style="${style.label}">${label}</th>
        <td align="${end}" style="${style.value}">${value}</td>
      </tr>`,
  );
  return html`<table style="${style.facts}">${rows}</table>`;
}

function partsOf(letter: Letter): Html[] {
  const {language, subject, paragraphs, code, facts, link, note} = letter;
  return [
    html`<h1 style="${style.heading}">${subject}</h1>`,
    ...paragraphs.map(text => html`<p style="${style.paragraph}">${text}</p>`),
    code && html`<p dir="ltr" style="${style.code}">${code}</p>`,
    facts && factTable(facts, directionOf(language) === 'rtl'),
    link &&
      html`<a href="${link.url}" style="${style.button}">${link.label}</a>`,
    note && html`<p style="${style.note}">${note}</p>`,
  ].flatMap(part => part || []);
}

export function letterHtml(
  letter: Letter,
  signature: readonly string[],
): string {
  const direction = directionOf(letter.language);
  const lines = signature.map(
    line => html`<span dir="auto">${line}</span><br />`,
  );
  return html`<!doctype html>
    <html lang="${letter.language}" dir="${direction}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${letter.subject}</title>
      </head>
      <body style="${style.page}">
        <table role="presentation" dir="${direction}" style="${style.column}">
          <tr><td><b style="${style.logo}">douz</b></td></tr>
          <tr><td style="${style.card}">${partsOf(letter)}</td></tr>
          <tr><td style="${style.signature}">${lines}</td></tr>
        </table>
      </body>
    </html>`.text;
}
