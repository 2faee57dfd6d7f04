/** The failures of the counter and gate routes. */
export const counterFailures = {
  other_facility: [404, 'The code is to be paid at another facility.'],
  order_not_payable: [422, 'The order has expired or was cancelled.'],
} as const;
