import {createHmac, hash} from 'node:crypto';
import type {Centimes} from '@douz/domain/rules/money';
import type {Settings} from '../../settings/settings';
import {MAD, wireAmount} from '../wire';

export type FatouratiSettings = NonNullable<Settings['fatourati']>;

export const SIGNATURE_HEADER = 'x-signature';

/** Every message signs the amount, the currency and our codes, then its own `values`. */
export function signatureOf(
  {merchantCode, store, apiKey, signature}: FatouratiSettings,
  amount: Centimes,
  values: readonly (string | null | undefined)[],
): string {
  const plaintext = [
    wireAmount(amount),
    MAD,
    merchantCode,
    store,
    ...values,
    apiKey,
  ]
    .filter(value => value?.trim())
    .join('|');
  return signature === 'sha256'
    ? hash('sha256', plaintext)
    : createHmac('sha256', apiKey).update(plaintext).digest('hex');
}
