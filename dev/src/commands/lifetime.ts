import {NoDatabaseError} from '../database';

interface Part {
  stop(): Promise<unknown>;
}

const parts: Promise<Part | void>[] = [];
let isEnding = false;

async function end(code: number): Promise<void> {
  // npm passes on the Ctrl-C that the terminal has already sent.
  if (isEnding) {
    return;
  }
  isEnding = true;
  for (const part of await Promise.allSettled(parts.toReversed())) {
    if (part.status === 'fulfilled') {
      await part.value?.stop().catch(console.error);
    }
  }
  process.exit(code);
}

/** The command lets this step finish before it ends, and stops what it started. */
export function keep<Started extends Part | void>(
  step: Promise<Started>,
): Promise<Started> {
  parts.push(step);
  return step;
}

/** Runs until Ctrl-C, a failure to start, or the end of the parent process. */
export function runCommand(start: () => Promise<void>): void {
  for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) {
    process.on(event, () => end(0));
  }
  start().catch((error: unknown) => {
    if (!isEnding) {
      console.error(error instanceof NoDatabaseError ? error.message : error);
    }
    return end(1);
  });
}
