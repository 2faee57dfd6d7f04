import * as z from 'zod';
import {createMemoryApi} from '../../memory/api';
import {createLocalGateway} from '../../memory/local-gateway';
import {pageEvents} from '../../memory/payments';
import type {Records} from '../../memory/records';
import {playHistory} from '../../sample/history';
import {keptValue} from '../device/local-store';
import {mount} from '../mount';

const pageMessageSchema = z.object({
  orderId: z.string(),
  event: z.enum(pageEvents),
});

async function sampleRecords(): Promise<Records> {
  const {backstage, payByCard, records} = createMemoryApi();
  await playHistory(backstage, payByCard);
  return {...records, inbox: []};
}

const kept = keptValue<Records>('api');
const api = createMemoryApi({
  baseURL: location.origin,
  records: kept.read() ?? (await sampleRecords()),
  onChange: kept.write,
});

addEventListener('message', ({data, origin}) => {
  const message = pageMessageSchema.safeParse(data).data;
  if (message && origin === location.origin) {
    api.onHostedPage(message.orderId, message.event);
  }
});

mount({
  isInMemory: true,
  server: api.adapter,
  backstage: api.backstage,
  paymentsOver: http => createLocalGateway(api, http),
});
