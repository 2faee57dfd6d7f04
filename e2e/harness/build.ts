import {buildApp, buildConsole} from '@douz/dev/web/build';

export default async function buildOnce(): Promise<void> {
  await Promise.all([buildApp(), buildConsole()]);
}
