export const paths = {
  health: '/health',
  network: '/network',
  auth: {
    signUp: '/auth/signup',
    signIn: '/auth/login',
    code: '/auth/otp',
    resendCode: '/auth/otp/resend',
    verifyCode: '/auth/otp/verify',
    passwordReset: '/auth/password-reset',
    session: '/session',
  },
  account: {
    self: '/account',
    contact: '/account/contact',
    verifyContact: '/account/contact/verify',
    password: '/account/password',
    checkPassword: '/account/password/check',
    personalData: '/account/export',
  },
  beneficiaries: {
    all: '/beneficiaries',
    one: (id: string) => `/beneficiaries/${segment(id)}`,
    photo: (id: string) => `/beneficiaries/${segment(id)}/photo`,
  },
  catalogue: {
    activities: '/activities',
    facilities: '/facilities',
    facility: (id: string) => `/facilities/${segment(id)}`,
    promotions: '/promotions',
  },
  orders: {
    all: '/orders',
    quote: '/orders/quote',
    one: (id: string) => `/orders/${segment(id)}`,
    cancel: (id: string) => `/orders/${segment(id)}/cancel`,
  },
  subscriptions: {
    all: '/subscriptions',
    one: (id: string) => `/subscriptions/${segment(id)}`,
    link: '/registrations/link',
  },
  passes: '/access-tokens',
  invoices: {
    all: '/invoices',
    pdf: (id: string) => `/invoices/${segment(id)}/pdf`,
  },
};

/** An id may come from a deep link, so it cannot be trusted to stay in its segment. */
function segment(id: string): string {
  return encodeURIComponent(id);
}
