import {randomBytes} from 'node:crypto';
import type {PaymentReturn} from '@douz/domain/contracts/orders';
import * as z from 'zod';

export function hostedPageUrl(publicUrl: string, pageKey: string): string {
  return `${publicUrl}/pay/page/${pageKey}`;
}

/** A return may lack CMI's order id, so the path names the order. */
export function cmiReturnUrl(
  publicUrl: string,
  pageKey: string,
  outcome: PaymentReturn,
): string {
  return `${publicUrl}/pay/cmi/return/${pageKey}/${outcome}`;
}

export const pageKeySchema = z.string().regex(/^[0-9a-f]{40}$/, 'invalid');

export function drawPageKey(): string {
  return randomBytes(20).toString('hex');
}
