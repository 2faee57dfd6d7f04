import {
  PAYMENT_RETURN_PATH,
  paymentReturns,
  type PaymentReturn,
} from '@douz/domain/contracts/orders';

const originOf = (address: string) => /^\w+:\/\/[^/?#]+/.exec(address)?.[0];

/**
 * 3-D Secure leads to whichever bank issued the card, so hosts cannot be listed.
 * A page may lead on to web pages only, none less secure than the first.
 */
export function mayFollow(first: string, next: string): boolean {
  return (
    /^(https:\/\/|about:(blank|srcdoc)$)/.test(next) ||
    [first, next].every(address => address.startsWith('http://'))
  );
}

/** The outcome, if `address` is a return page of the server that gave `first`. */
export function returnAt(
  first: string,
  address: string,
): PaymentReturn | undefined {
  if (originOf(address) !== originOf(first)) {
    return undefined;
  }
  const {pathname} = new URL(address);
  return paymentReturns.find(outcome =>
    pathname.endsWith(PAYMENT_RETURN_PATH + outcome),
  );
}
