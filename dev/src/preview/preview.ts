import type {Instant} from '@douz/domain/rules/time';
import {
  serverBackstage,
  type ServerAddresses,
} from '../backstage/server-backstage';
import {startChild} from '../commands/child';

export interface PreviewOptions {
  /** Leaves the database migrated, with no sample in it. */
  empty?: boolean;
  /** The samples are set around it, and the server's clock starts from it. */
  now?: Instant;
  /** Server settings to add. */
  env?: Record<string, string>;
}

export interface PreviewAddresses extends ServerAddresses {
  /** The app, with the API and the console on the same origin. */
  url: string;
  databaseUrl: string;
}

/**
 * Serves what `buildApp` built on free ports, with a server and a database that
 * last until `stop`. It is a child, as Playwright cannot compile Nest's decorators.
 */
export async function startPreview(options: PreviewOptions = {}) {
  const preview = await startChild<PreviewAddresses>(
    'preview/serve.ts',
    options,
  );
  return {...preview, backstage: serverBackstage(preview)};
}
