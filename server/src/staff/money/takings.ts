import type {Takings} from '@douz/domain/contracts/money';
import {sumOf, toDirhams, type Centimes} from '@douz/domain/rules/money';

export interface Subtotal {
  receipts: number;
  received: Centimes;
  refunded: Centimes;
}

export function takingsOf(rows: readonly Subtotal[]): Takings {
  const received = sumOf(rows.map(row => row.received));
  const refunded = sumOf(rows.map(row => row.refunded));
  return {
    receipts: sumOf(rows.map(row => row.receipts)),
    received: toDirhams(received),
    refunded: toDirhams(refunded),
    net: toDirhams(received - refunded),
  };
}
