import {scanned, type layouts} from '@douz/console/test/keyboards.ts';
import {SECOND} from '@douz/domain/rules/time';
import type {Desk} from './desk';

type Layout = keyof typeof layouts;

const SHIFT = 8;
const ENTER = {
  code: 'Enter',
  key: 'Enter',
  text: '\r',
  windowsVirtualKeyCode: 13,
};

/** A USB scanner as it leaves the factory, on a computer with this layout. Playwright's own keyboard is American. */
export async function scan(
  {page}: Desk,
  text: string,
  computer: Layout = 'us',
) {
  const keys = scanned(text, 'us', computer).map(({code, key, shiftKey}) => ({
    code,
    key,
    text: key === 'Unidentified' ? '' : key,
    modifiers: shiftKey ? SHIFT : 0,
  }));
  const devtools = await page.context().newCDPSession(page);
  // The device dates its keys, however late a busy computer gets to them.
  const timestamp = Date.now() / SECOND;
  await Promise.all(
    [...keys, ENTER].flatMap(key =>
      (['keyDown', 'keyUp'] as const).map(type =>
        devtools.send('Input.dispatchKeyEvent', {...key, type, timestamp}),
      ),
    ),
  );
  await devtools.detach();
}

/** From the next page on, a verdict stays until another replaces it. */
export function keepVerdicts({page}: Desk) {
  return page.addInitScript(longest => {
    const start = window.setTimeout;
    Object.assign(window, {
      setTimeout: (run, delay, ...rest) =>
        start(delay > longest ? () => {} : run, delay, ...rest),
    });
  }, 5 * SECOND);
}
