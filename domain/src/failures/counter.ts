/** The failures of the counter and gate routes. */
export const counterFailures = {
  order_not_payable: [422, 'The order has expired or was cancelled.'],
} as const;
