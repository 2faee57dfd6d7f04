/** The failures of managing staff and money. */
export const managementFailures = {
  last_admin: [422, 'The network needs at least one administrator.'],
  own_account: [422, 'A colleague has to do this to your account.'],
  staff_email_taken: [422, 'Another member of staff has this e-mail address.'],
  staff_is_disabled: [422, 'This member of staff is disabled.'],
  link_expired: [422, 'The link has expired or was already used.'],
  not_cancellable: [422, 'The subscription is unpaid or already cancelled.'],
  refund_too_large: [422, 'The refund is more than was paid.'],
} as const;
