import {failureOf} from '@douz/domain/client/answers';
import {SERVER_TIME_HEADER} from '@douz/domain/contracts/network';
import {memberFailures} from '@douz/domain/failures/member';
import {SECOND, type Instant} from '@douz/domain/rules/time';
import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {getDevice} from '../../device/DeviceProvider';
import {i18n} from '../../i18n/i18n';
import {noteServerTime} from '../../store/clock';
import {noteServerAnswers} from '../../store/connection';
import {ApiError} from './ApiError';
import {bearer, checkStillWanted, fail} from './session';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** By the phone's clock. */
    sentAt?: Instant;
  }
}

const TIMEOUT = 15 * SECOND;

function prepare(request: InternalAxiosRequestConfig) {
  request.headers.set('Authorization', bearer());
  request.headers.set('Accept-Language', i18n.language);
  request.sentAt = getDevice().clock.wallTime();
  return request;
}

function readServerTime({headers, config}: AxiosResponse): void {
  const serverTime = Date.parse(String(headers[SERVER_TIME_HEADER]));
  // A download may come from an HTTP cache, with the time of its first answer.
  const isFresh = config.responseType !== 'arraybuffer';
  if (isFresh && config.sentAt && !Number.isNaN(serverTime)) {
    noteServerTime(serverTime, config.sentAt);
  }
}

function accept(response: AxiosResponse): AxiosResponse {
  readServerTime(response);
  noteServerAnswers(true);
  checkStillWanted(response.config.headers.get('Authorization'));
  return response;
}

function reject(cause: unknown): never {
  if (!axios.isAxiosError(cause)) {
    throw cause;
  }
  if (cause.response) {
    readServerTime(cause.response);
  }
  const {code, details} = failureOf(cause, memberFailures);
  fail(new ApiError(code, details), cause.config?.headers.get('Authorization'));
}

export function createHttpClient(settings: {
  baseURL: string;
  adapter?: AxiosAdapter;
}): AxiosInstance {
  const http = axios.create({
    ...settings,
    timeout: TIMEOUT,
    // Every address is put under `baseURL`, so the token reaches no other host.
    allowAbsoluteUrls: false,
  });
  // Synchronous, so that a call carries the session in which it was made.
  http.interceptors.request.use(prepare, null, {synchronous: true});
  http.interceptors.response.use(accept, reject);
  return http;
}
