export type MemberParams = {
  Card: {beneficiaryId: string; subscriptionId?: string};
  FamilyWeek: undefined;
  Registration: {subscriptionId: string};
  Renew: {subscriptionId: string};
  LinkRegistration: undefined;
  Invoices: undefined;
  Invoice: {invoiceId: string};
};
