import {hash} from 'node:crypto';
import type {Language} from '@douz/domain/contracts/values';
import {directionOf} from '@douz/domain/format/language';
import {hues, palettes, type Palette} from '@douz/domain/look/colours';
import {logoMark} from '@douz/domain/look/logo';
import type {FastifyReply} from 'fastify';
import {html, Html} from '../../markup/html';

export interface Page {
  language: Language;
  title: string;
  text: string;
  body?: Html;
}

const colours = (palette: Palette) => `
  body {background: ${palette.page}; color: ${palette.ink}}
  p {color: ${palette['ink-soft']}}
  strong {color: ${palette['violet-ink']}}
  button, a {background: ${palette.action}; color: ${palette['on-action']}}`;

const STYLE = `
  body {display: grid; place-items: center; min-height: 100vh; margin: 0; font: 500 15px/1.5 system-ui, sans-serif}
  main {max-width: 410px; padding: 20px; text-align: center}
  h1 {font-size: 20px; line-height: 1.3}
  strong {display: block; margin: 24px 0; font-size: 26px}
  button, a {display: block; box-sizing: border-box; width: 100%; margin-top: 16px; padding: 14px 24px; border: 0; border-radius: 99px; font: inherit; font-weight: 600; text-decoration: none}
  ${colours(palettes.light)}
  @media (prefers-color-scheme: dark) {${colours(palettes.dark)}}`;

const SCRIPT = 'document.forms[0]?.submit()';

const LOGO = html`<svg width="64" height="64" viewBox="0 0 48 48" role="img" aria-label="Douz">
  <rect width="48" height="48" rx="${String(logoMark.tileRadius)}" fill="${hues.lime}" />
  <path d="${logoMark.arch}" fill="${palettes.light['on-hue']}" />
  <path d="${logoMark.arrow}" fill="none" stroke="${hues.lime}" stroke-width="${String(logoMark.arrowWidth)}" stroke-linecap="round" stroke-linejoin="round" />
</svg>`;

const allowed = (source: string) =>
  `'sha256-${hash('sha256', source, 'base64')}'`;
const POLICY = `default-src 'none'; img-src data:; style-src ${allowed(STYLE)}; script-src ${allowed(SCRIPT)}`;

/** A form on the page submits itself. `framers` are the other origins that may frame it. */
export function sendPage(
  reply: FastifyReply,
  {language, title, text, body = html``}: Page,
  framers: readonly string[],
): void {
  const document = html`<!doctype html>
    <html lang="${language}" dir="${directionOf(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${new Html(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>${LOGO}<h1>${title}</h1><p>${text}</p>${body}</main>
        ${new Html(`<script>${SCRIPT}</script>`)}
      </body>
    </html>`;
  reply
    .type('text/html; charset=utf-8')
    .header(
      'content-security-policy',
      `${POLICY}; frame-ancestors 'self' ${framers.join(' ')}`,
    )
    .send(document.text);
}
