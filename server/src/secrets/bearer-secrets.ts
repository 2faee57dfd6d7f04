import {hash, randomBytes} from 'node:crypto';

export type SecretKind = 'member' | 'staff' | 'gate' | 'invite';

/** The prefix lets a route turn away the wrong kind without a query. */
export function drawSecret(kind: SecretKind): string {
  return `${kind}_${randomBytes(32).toString('base64url')}`;
}

export function isSecretOf(kind: SecretKind, secret: string): boolean {
  return secret.startsWith(`${kind}_`);
}

/** What is stored in place of a secret. 256 random bits need no slow hash. */
export function fingerprintOf(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
