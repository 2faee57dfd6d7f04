import {parsed} from '@douz/domain/client/answers';
import {
  subscriptionRecordSchema,
  subscriptionSchema,
  type LinkRequest,
} from '@douz/domain/contracts/subscriptions';
import type {AxiosInstance} from 'axios';
import {paths} from '../routes/paths';

export const subscriptionService = (http: AxiosInstance) => ({
  list: () =>
    parsed(subscriptionSchema.array(), http.get(paths.subscriptions.all)),
  read: (id: string) =>
    parsed(subscriptionRecordSchema, http.get(paths.subscriptions.one(id))),
  link: (request: LinkRequest) =>
    parsed(subscriptionSchema, http.post(paths.subscriptions.link, request)),
});
