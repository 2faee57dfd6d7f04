import {createHttpClient} from '@douz/app/src/services/http/createHttpClient';
import type {Instant} from '@douz/domain/rules/time';
import {connectionOf, createMemoryDevice} from './device/memory-device';
import {createPhone, skipTime, type PhoneState} from './device/phone';
import {createMemoryApi} from './memory/api';
import {createLocalGateway} from './memory/local-gateway';
import {playHistory} from './sample/history';

interface SandboxOptions {
  now?: Instant;
  phone?: Partial<PhoneState>;
}

/** All that the app's root needs, in memory: for tests with no browser and no server. */
export function createSandbox(options: SandboxOptions = {}) {
  const api = createMemoryApi({now: options.now});
  const phone = createPhone({
    timeSkipped: api.records.clockLead,
    ...options.phone,
  });
  const adapter = connectionOf(phone, api.adapter);
  const http = createHttpClient({baseURL: api.baseURL, adapter});

  return {
    api,
    phone,
    device: createMemoryDevice(phone, adapter),
    backend: {http, payments: createLocalGateway(api, http)},
    addSampleFamilies: () => playHistory(api.backstage, api.payByCard),
    /** For the API and the phone alike. 73 hours expire a counter code. */
    advanceClock(milliseconds: number): void {
      api.setClock(api.now() + milliseconds);
      skipTime(phone, milliseconds);
    },
  };
}
