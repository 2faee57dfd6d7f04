import type {AxiosInstance} from 'axios';
import {accountService} from './account';
import {authService} from './auth';
import {beneficiaryService} from './beneficiaries';
import {catalogueService} from './catalogue';
import {invoiceService} from './invoices';
import {networkService} from './network';
import {orderService} from './orders';
import {passService} from './passes';
import type {PaymentGateway} from './payments';
import {subscriptionService} from './subscriptions';

/** What an entry point hands to the app. */
export interface Backend {
  http: AxiosInstance;
  payments: PaymentGateway;
}

export const createServices = ({http, payments}: Backend) => ({
  account: accountService(http),
  auth: authService(http),
  beneficiaries: beneficiaryService(http),
  catalogue: catalogueService(http),
  invoices: invoiceService(http),
  network: networkService(http),
  orders: orderService(http),
  passes: passService(http),
  payments,
  subscriptions: subscriptionService(http),
});

export type Services = ReturnType<typeof createServices>;
