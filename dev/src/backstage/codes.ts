import type {Challenge, CodeAnswer} from '@douz/domain/contracts/auth';
import type {Backstage} from './backstage';

const LOOKS = 600;
const BETWEEN_LOOKS_MS = 50;

export function codeIn(text: string): string | undefined {
  return /(?<![\w-])\d{6}(?![\w-])/.exec(text)?.[0];
}

/** Makes a request that sends a one-time code, and reads the code from the inbox. */
export async function awaitCode(
  backstage: Backstage,
  contact: string,
  request: () => Promise<{data: Challenge}>,
): Promise<CodeAnswer> {
  const alreadyThere = (await backstage.inbox()).length;
  const {data: challenge} = await request();
  for (let look = 0; look < LOOKS; look += 1) {
    const [code] = (await backstage.inbox())
      .slice(alreadyThere)
      .filter(({to}) => to === contact)
      .flatMap(({text}) => codeIn(text) ?? []);
    if (code) {
      return {...challenge, code};
    }
    await new Promise(resolve => setTimeout(resolve, BETWEEN_LOOKS_MS));
  }
  throw new Error(`No code reached ${contact}`);
}
