import {
  createHttpPaymentGateway,
  type PaymentGateway,
} from '@douz/app/src/services/payments';
import type {AxiosInstance} from 'axios';
import type {MemoryApi} from './api';

/** A `PaymentGateway` with no processor: created, pending once its page is asked for, then paid or failed. */
export function createLocalGateway(api: MemoryApi, http: AxiosInstance) {
  const routes = createHttpPaymentGateway(http);
  const gateway: PaymentGateway = {
    ...routes,
    async hostedPageUrl(orderId) {
      const url = await routes.hostedPageUrl(orderId);
      api.onHostedPage(orderId, 'opened');
      return url;
    },
  };
  return {
    ...gateway,
    approve: (orderId: string) => api.onHostedPage(orderId, 'approved'),
    decline: (orderId: string) => api.onHostedPage(orderId, 'declined'),
  };
}
