import {SERVER_TIME_HEADER} from '@douz/domain/contracts/network';
import {SECOND} from '@douz/domain/rules/time';
import axios, {
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {noteServerTime} from '../../store/clock';
import {usePreferences} from '../../store/preferences';
import {endSession, useSession} from '../../store/session';
import {ApiError} from './ApiError';

function bearer(): string | undefined {
  const {token} = useSession.getState();
  return token ? `Bearer ${token}` : undefined;
}

function prepare(request: InternalAxiosRequestConfig) {
  request.headers.set('Authorization', bearer());
  request.headers.set('Accept-Language', usePreferences.getState().language);
  return request;
}

function accept(response: AxiosResponse): AxiosResponse {
  const serverTime = Date.parse(String(response.headers[SERVER_TIME_HEADER]));
  if (!Number.isNaN(serverTime)) {
    noteServerTime(serverTime);
  }
  return response;
}

function reject(cause: unknown): never {
  if (!axios.isAxiosError(cause)) {
    throw cause;
  }
  const error = new ApiError(cause);
  const sent = cause.config?.headers.get('Authorization');
  // A late answer to an earlier session must not end the present one.
  if (error.code === 'unauthenticated' && sent && sent === bearer()) {
    endSession('expired');
  }
  throw error;
}

export const http = axios.create({
  // Every address is put under this one, so the token reaches no other host.
  baseURL: window.location.origin,
  allowAbsoluteUrls: false,
  timeout: 15 * SECOND,
});
// Synchronous, so that a call carries the session in which it was made.
http.interceptors.request.use(prepare, null, {synchronous: true});
http.interceptors.response.use(accept, reject);
