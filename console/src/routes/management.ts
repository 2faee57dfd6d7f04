export type ReportName = 'takings' | 'visits' | 'fill';
export type AccessChange = 'reset' | 'disable' | 'enable';

export const managementPaths = {
  network: '/network',
  signIn: '/staff/login',
  session: '/staff/session',
  me: '/staff/me',
  ownPassword: '/staff/me/password',
  forgottenPassword: '/staff/password/forgotten',
  passwordLink: '/staff/password/link',
  password: '/staff/password',
  workplaces: '/staff/workplaces',
  team: '/staff/team',
  colleague: (id: string) => `/staff/team/${id}`,
  access: (id: string, change: AccessChange) => `/staff/team/${id}/${change}`,
  audit: '/staff/audit',
  report: (name: ReportName) => `/staff/reports/${name}`,
  reportExport: (name: ReportName) => `/staff/reports/${name}/export`,
  strayPayments: '/staff/stray-payments',
  paymentReturned: (id: string) => `/staff/stray-payments/${id}/returned`,
  refundOffer: (id: string) => `/staff/subscriptions/${id}/refund`,
  cancellation: (id: string) => `/staff/subscriptions/${id}/cancel`,
  document: (id: string) => `/staff/invoices/${id}/pdf`,
};
