import type {Basket} from '@douz/domain/contracts/orders';

/** Answers under this prefix are saved on the phone, and shown offline. */
export const SAVED = 'saved';

/** Refreshing a key also refreshes the keys that start with it. */
export const keys = {
  network: [SAVED, 'network'],
  account: [SAVED, 'account'],
  beneficiaries: [SAVED, 'beneficiaries'],
  photos: [SAVED, 'photos'],
  activities: [SAVED, 'activities'],
  facilities: [SAVED, 'facilities'],
  offers: [SAVED, 'offers'],
  offer: (facilityId: string) => [SAVED, 'offers', facilityId],
  promotions: [SAVED, 'promotions'],
  orders: [SAVED, 'orders'],
  order: (id: string) => [SAVED, 'order', id],
  subscriptions: [SAVED, 'subscriptions'],
  subscription: (id: string) => [SAVED, 'subscriptions', id],
  invoices: [SAVED, 'invoices'],
  linkLock: [SAVED, 'link-lock'],

  biometrics: ['biometrics'],
  pdf: (fileName: string) => ['pdf', fileName],
  position: ['position'],
  passes: ['passes'],
  quote: (basket: Basket) => ['quote', basket],
  hostedPage: (orderId: string) => ['hosted-page', orderId],
  paymentStatus: (orderId: string) => ['payment-status', orderId],
};
