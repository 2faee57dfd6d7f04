import {SERVER_TIME_HEADER} from '@douz/domain/contracts/network';
import {found, Refusal} from '@douz/domain/failures/refusal';
import {toIso} from '@douz/domain/rules/time';
import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {Attachment, type RouteTable} from './route';
import {accountRoutes} from './routes/account';
import {authRoutes} from './routes/auth';
import {beneficiaryRoutes} from './routes/beneficiaries';
import {catalogueRoutes} from './routes/catalogue';
import {invoiceRoutes} from './routes/invoices';
import {orderRoutes} from './routes/orders';
import {subscriptionRoutes} from './routes/subscriptions';
import type {World} from './world';

const routes: RouteTable = {
  ...catalogueRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...beneficiaryRoutes,
  ...orderRoutes,
  ...subscriptionRoutes,
  ...invoiceRoutes,
};

const ID_IN_PATH = /[0-9a-f-]{36}/;

function asJson(status: number, body: unknown) {
  return {status, type: 'application/json', data: JSON.stringify(body) ?? ''};
}

function callRoute(world: World, config: InternalAxiosRequestConfig) {
  const {pathname, searchParams} = new URL(axios.getUri(config), world.baseURL);
  const path = pathname.replace(ID_IN_PATH, ':id');
  try {
    const handle = found(routes[`${config.method?.toUpperCase()} ${path}`]);
    const answer = handle({
      ...world,
      id: ID_IN_PATH.exec(pathname)?.[0],
      query: Object.fromEntries(searchParams),
      body: config.data ? JSON.parse(config.data) : undefined,
      headers: config.headers,
    });
    return answer instanceof Attachment
      ? {status: 200, type: answer.type, data: answer.bytes.buffer}
      : asJson(answer === undefined ? 204 : 200, answer);
  } catch (error) {
    if (error instanceof Refusal) {
      return asJson(error.status, error.body);
    }
    throw error;
  }
}

/** Answers one request, or throws, as an axios adapter does. */
export function respond(
  world: World,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const {status, type, data} = callRoute(world, config);
  const headers = {
    'content-type': type,
    [SERVER_TIME_HEADER]: toIso(world.now),
  };
  const response = {status, statusText: '', data, headers, config};
  if (config.validateStatus && !config.validateStatus(status)) {
    const message = `Request failed with status code ${status}`;
    throw new AxiosError(
      message,
      AxiosError.ERR_BAD_REQUEST,
      config,
      null,
      response,
    );
  }
  return response;
}
