import {existsSync} from 'node:fs';
import {isOutage} from '../database/outage';
import {summaryOf} from '../monitoring/log';

/** Runs an entry point, with `.env` read. A failure ends it with words for whoever started it. */
export async function runProgram(program: () => Promise<void>): Promise<void> {
  try {
    if (existsSync('.env')) {
      process.loadEnvFile('.env');
    }
    await program();
  } catch (error) {
    const cause = error instanceof Error ? (error.cause ?? error) : error;
    const words = (cause instanceof Error && cause.message) || summaryOf(cause);
    console.error(
      isOutage(error)
        ? `Cannot use the database at DATABASE_URL: ${words}`
        : words,
    );
    process.exit(1);
  }
}

export function onStopSignal(stop: () => void): void {
  process.on('SIGTERM', stop).on('SIGINT', stop);
}
