// Who may call each route. Each call is about one family and its facility; "other" is
// another family or facility. Those under `theirOwn` are served too, but about their
// own alone. Everyone else is refused.

const STAFF = ['cashier', 'guard', 'manager', 'admin'];
export const STRANGERS = ['other cashier', 'other guard', 'other manager'];
export const CALLERS = [
  'nobody',
  'member',
  'other member',
  'gate',
  ...STAFF,
  ...STRANGERS,
];

/** Served, and rightly not in OpenAPI. */
export const NOT_API = ['GET /openapi.json', 'GET /console', 'GET /console/*'];

export const RULES = [
  {
    rule: 'the catalogue is public',
    lets: CALLERS,
    routes: `
      GET /network
      GET /health
      GET /activities
      GET /facilities
      GET /facilities/{id}
      GET /promotions`,
  },
  {
    rule: 'signing in needs no session',
    lets: CALLERS,
    routes: `
      POST /auth/signup
      POST /auth/otp
      POST /auth/otp/resend
      POST /auth/otp/verify
      POST /auth/login
      POST /auth/password-reset
      POST /staff/login
      POST /staff/password/forgotten
      POST /staff/password/link
      POST /staff/password`,
  },
  {
    rule: 'payers, processors and readers bring a key or a signature instead',
    lets: CALLERS,
    routes: `
      GET /pay/page/{key}
      GET /pay/done/{outcome}
      POST /pay/cmi/callback
      GET POST /pay/cmi/return/{key}/{outcome}
      POST /pay/fatourati/payment
      POST /pay/fatourati/cancellation
      GET /pay/fatourati/status
      POST /gate/vguang/{key}`,
  },
  {
    rule: 'each member acts on their own account',
    lets: ['member'],
    theirOwn: ['other member'],
    routes: `
      DELETE /session
      GET PATCH DELETE /account
      GET /account/export
      POST /account/contact
      POST /account/password
      POST /account/password/check
      GET POST /beneficiaries
      GET /orders
      GET /subscriptions
      POST /registrations/link
      GET /access-tokens
      GET /invoices`,
  },
  {
    rule: 'what is a family’s is for its holder alone',
    lets: ['member'],
    routes: `
      POST /account/contact/verify
      PATCH DELETE /beneficiaries/{id}
      GET PUT DELETE /beneficiaries/{id}/photo
      POST /orders/quote
      POST /orders
      GET /orders/{id}
      POST /orders/{id}/cancel
      GET /subscriptions/{id}
      GET /invoices/{id}/pdf`,
  },
  {
    rule: 'a gate’s key scans, and does nothing else',
    lets: ['gate'],
    routes: 'POST /gate/scans',
  },
  {
    rule: 'all staff look after their own sign-in',
    lets: STAFF,
    theirOwn: STRANGERS,
    routes: `
      GET PATCH /staff/me
      POST /staff/me/password
      DELETE /staff/session
      GET /staff/workplaces`,
  },
  {
    rule: 'a guard handles no money and no member’s record',
    lets: ['cashier', 'manager', 'admin'],
    routes: `
      POST /staff/cash-payments/lookup
      POST /staff/cash-payments
      POST /staff/quotes
      POST /staff/registrations
      POST /staff/renewals
      GET /staff/till
      GET /staff/invoices/{id}/pdf
      POST /staff/members/search
      GET PATCH /staff/members/{id}
      PUT DELETE /staff/members/{id}/photo`,
  },
  {
    rule: 'the counter and the gate both see a member’s face',
    lets: STAFF,
    routes: 'GET /staff/members/{id}/photo',
  },
  {
    rule: 'a cashier lets nobody in',
    lets: ['guard', 'manager', 'admin'],
    routes: `
      POST /staff/gate/scans
      POST /staff/gate/lookup
      POST /staff/gate/entries
      GET /staff/gate/roster
      GET /staff/gate/roster/{id}`,
  },
  {
    rule: 'a manager runs one facility',
    lets: ['manager', 'admin'],
    routes: `
      GET POST /staff/gates
      POST /staff/gates/{id}/revoke
      GET PUT /staff/catalogue/facilities/{id}
      PUT /staff/catalogue/facilities/{id}/hours
      POST /staff/catalogue/facilities/{id}/closures
      DELETE /staff/catalogue/facilities/{id}/closures/{closureId}
      POST /staff/catalogue/facilities/{id}/plans
      PUT DELETE /staff/catalogue/facilities/{id}/plans/{planId}
      POST /staff/catalogue/facilities/{id}/plans/{planId}/restore
      POST /staff/catalogue/facilities/{id}/slots
      PUT DELETE /staff/catalogue/facilities/{id}/slots/{slotId}
      POST /staff/catalogue/facilities/{id}/slots/{slotId}/restore
      POST /staff/catalogue/promotions
      PUT DELETE /staff/catalogue/promotions/{id}
      POST /staff/catalogue/promotions/{id}/restore
      GET /staff/imports/{id}
      GET /staff/imports/{id}/references
      GET /staff/reports/takings
      GET /staff/reports/takings/export
      GET /staff/reports/visits
      GET /staff/reports/visits/export
      GET /staff/reports/fill
      GET /staff/reports/fill/export
      GET /staff/stray-payments
      POST /staff/stray-payments/{id}/returned
      GET /staff/subscriptions/{id}/refund
      POST /staff/subscriptions/{id}/cancel
      POST /staff/team
      PUT /staff/team/{id}
      POST /staff/team/{id}/reset
      POST /staff/team/{id}/disable
      POST /staff/team/{id}/enable
      GET /staff/audit`,
  },
  {
    rule: 'a manager’s lists and imports stop at their facility',
    lets: ['manager', 'admin'],
    theirOwn: ['other manager'],
    routes: `
      GET /staff/catalogue/activities
      GET /staff/catalogue/facilities
      GET /staff/catalogue/promotions
      GET POST /staff/imports
      GET /staff/imports/templates/{name}
      GET /staff/team`,
  },
  {
    rule: 'what the whole network shares is for administrators',
    lets: ['admin'],
    routes: `
      POST /staff/catalogue/activities
      PUT DELETE /staff/catalogue/activities/{id}
      POST /staff/catalogue/facilities
      DELETE /staff/catalogue/facilities/{id}
      POST /staff/catalogue/facilities/{id}/restore`,
  },
];

/** Someone of the right kind, asking for what is not theirs, is told "not found", except here. */
export const OTHER_REFUSALS = {
  'POST /account/contact/verify': {code: 'wrong_code', tells: ['field']},
  // So that the cashier can send the payer to the right counter.
  'POST /staff/cash-payments/lookup': {
    code: 'other_facility',
    tells: ['names', 'cityNames'],
  },
  'POST /staff/catalogue/promotions': {code: 'forbidden'},
};
