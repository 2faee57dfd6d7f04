// Tables and inline styles, since mail programs drop style sheets.
import {directionOf} from '@douz/domain/format/language';
import {palettes} from '@douz/domain/look/colours';
import {escapeUTF8 as escaped} from 'entities';
import type {Letter} from './letter';

const colours = palettes.light;
const FONTS =
  "Poppins,'IBM Plex Sans Arabic','Segoe UI',Tahoma,Arial,sans-serif";
const SMALL = `font-size:13px;line-height:20px;color:${colours['ink-soft']}`;
const CELL = `padding:10px 0;border-top:1px solid ${colours.hairline};vertical-align:top`;

const paragraph = (text: string) =>
  `<p style="margin:0 0 16px">${escaped(text)}</p>`;

const codeBox = (code: string) =>
  `<p dir="ltr" style="margin:0 0 16px;padding:20px 8px;border-radius:16px;background:${colours['lime-tint']};text-align:center;font-size:28px;line-height:36px;font-weight:700;letter-spacing:3px">${escaped(code)}</p>`;

const button = ({label, url}: NonNullable<Letter['link']>) =>
  `<p style="margin:24px 0"><a href="${escaped(url)}" style="display:inline-block;padding:12px 28px;border-radius:24px;background:${colours.action};color:${colours['on-action']};font-weight:600;text-decoration:none">${escaped(label)}</a></p>`;

function factTable(
  facts: NonNullable<Letter['facts']>,
  start: string,
  end: string,
): string {
  const rows = facts.map(
    ([label, value]) => `<tr>
<th scope="row" style="${CELL};padding-${end}:16px;text-align:${start};font-weight:400;color:${colours['ink-soft']}">${escaped(label)}</th>
<td style="${CELL};text-align:${end};font-weight:600">${escaped(value)}</td>
</tr>`,
  );
  return `<table width="100%" style="margin:0 0 16px;border-collapse:collapse;font-size:14px;line-height:20px">${rows.join('')}</table>`;
}

export function letterHtml(
  letter: Letter,
  signature: readonly string[],
): string {
  const {language, subject, paragraphs, code, facts, link, note} = letter;
  const direction = directionOf(language);
  const [start, end] =
    direction === 'rtl' ? ['right', 'left'] : ['left', 'right'];
  return `<!doctype html>
<html lang="${language}" dir="${direction}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escaped(subject)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:${colours.page}">
<table role="presentation" dir="${direction}" align="center" width="100%" style="max-width:520px;font-family:${FONTS};font-size:15px;line-height:24px;color:${colours.ink};text-align:${start};overflow-wrap:break-word">
<tr><td style="padding:0 8px 16px">
<span style="display:inline-block;padding:6px 18px;border-radius:20px;background:${colours.lime};color:${colours['on-hue']};font-size:20px;font-weight:700">douz</span>
</td></tr>
<tr><td style="padding:24px 24px 8px;border-radius:24px;background:${colours.raised}">
<h1 style="margin:0 0 16px;font-size:20px;line-height:28px">${escaped(subject)}</h1>
${paragraphs.map(paragraph).join('\n')}
${code ? codeBox(code) : ''}
${facts ? factTable(facts, start, end) : ''}
${link ? button(link) : ''}
${note ? `<p style="margin:0 0 16px;${SMALL}">${escaped(note)}</p>` : ''}
</td></tr>
<tr><td style="padding:16px 24px;${SMALL}">
${signature.map(line => `<span dir="auto">${escaped(line)}</span>`).join('<br>')}
</td></tr>
</table>
</body>
</html>`;
}
