import {LOOPBACK} from '@douz/dev/server/loopback';
import type {BrowserContext, ConsoleMessage} from '@playwright/test';

const CHROMIUMS_LINE =
  /^Failed to load resource: the server responded with a status of (\d+)/;

/** `data:` and `blob:` addresses have no host. */
export function isOutside(url: string): boolean {
  return ![LOOPBACK, ''].includes(new URL(url).hostname);
}

/** Notes each console error or warning, page error and request to an outside host. */
export function watchOver(context: BrowserContext) {
  const faults: string[] = [];
  const refusals: {status: number; path: string}[] = [];

  function isExpected(message: ConsoleMessage): boolean {
    const answered = Number(CHROMIUMS_LINE.exec(message.text())?.[1]);
    return refusals.some(
      ({status, path}) =>
        status === answered &&
        new URL(message.location().url).pathname.startsWith(path),
    );
  }

  context.on('console', message => {
    if (['error', 'warning'].includes(message.type()) && !isExpected(message)) {
      faults.push(`Console: ${message.text()} at ${message.location().url}`);
    }
  });
  context.on('weberror', event => faults.push(`Page: ${event.error().stack}`));
  context.on('request', request => {
    if (isOutside(request.url())) {
      faults.push(`Outside request: ${request.url()}`);
    }
  });

  return {
    faults,
    /** Excuses the line that Chromium logs for this status under this path. */
    expectRefusal(status: number, path: string): void {
      refusals.push({status, path});
    },
  };
}

export type Watchdog = ReturnType<typeof watchOver>;
