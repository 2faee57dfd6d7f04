import {createHmac} from 'node:crypto';

/** For values that could be guessed from a plain hash: a six-digit code, a phone number. */
export function keyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret)
    .update(parts.join('\n'))
    .digest('base64url');
}
