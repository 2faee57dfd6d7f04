import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {Client, DatabaseError, escapeIdentifier} from 'pg';

const DEFAULT_URL = 'postgres://postgres:postgres@127.0.0.1:5432/douz_dev';
const ENV_FILE = new URL('../../.env', import.meta.url);
const NO_SUCH_DATABASE = ['3D000'];
// The second is for two that are being created at the same moment.
const DATABASE_EXISTS = ['42P04', '23505'];

/** `DATABASE_URL` from the environment or `.env`, else the local default. */
export function devDatabaseUrl(): string {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  return process.env.DATABASE_URL || DEFAULT_URL;
}

/** Its message is written for the person who ran the command. */
export class NoDatabaseError extends Error {
  constructor(url: string, cause: unknown) {
    const shown = new URL(url);
    shown.password &&= '***';
    super(
      [
        `Cannot use PostgreSQL at ${shown.href} (${String(cause)}).`,
        'Start a PostgreSQL server there, or set DATABASE_URL in the environment or in .env.',
        'To try the app with no database, run `npm run dev:app`.',
      ].join('\n'),
      {cause},
    );
  }
}

const nameOf = (url: string) =>
  escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

function siblingUrl(url: string, name: string): string {
  return Object.assign(new URL(url), {pathname: `/${name}`}).href;
}

async function run(url: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((cause: unknown) => {
    throw new NoDatabaseError(url, cause);
  });
  await client.query(statement).finally(() => client.end());
}

const administer = (url: string, statement: string) =>
  run(siblingUrl(url, 'postgres'), statement);

const hasCode = (error: unknown, codes: string[]) =>
  error instanceof DatabaseError && codes.includes(error.code ?? '');

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await run(url, 'select')
    .catch((error: Error) =>
      hasCode(error.cause, NO_SUCH_DATABASE)
        ? administer(url, `create database ${nameOf(url)}`)
        : Promise.reject(error),
    )
    .catch(error => hasCode(error, DATABASE_EXISTS) || Promise.reject(error));
}

/** A database of its own beside the dev one: empty, or a copy of `templateUrl`. */
export async function createScratchDatabase(
  templateUrl?: string,
): Promise<string> {
  const name = `douz_scratch_${randomBytes(6).toString('hex')}`;
  const url = siblingUrl(devDatabaseUrl(), name);
  const template = templateUrl ? `template ${nameOf(templateUrl)}` : '';
  await administer(url, `create database ${name} ${template}`);
  return url;
}

export function dropDatabase(url: string): Promise<void> {
  return administer(url, `drop database if exists ${nameOf(url)} with (force)`);
}
