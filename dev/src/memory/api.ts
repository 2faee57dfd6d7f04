import {dateAt, type Instant} from '@douz/domain/rules/time';
import axios, {type AxiosAdapter} from 'axios';
import type {Backstage, CardPayer} from '../backstage/backstage';
import {sampleNetwork} from '../sample/network';
import {respond} from './adapter';
import {scanToken} from './gate';
import {applyDeadlines, followPage, takeCash, type PageEvent} from './payments';
import type {Records} from './records';
import {openingRecords, ZONE, type World} from './world';

interface MemoryApiOptions {
  baseURL?: string;
  /** Where the clock starts. It then keeps running. */
  now?: Instant;
  /** Those of an earlier run, to carry on from. */
  records?: Records;
  onChange?: (records: Records) => void;
}

/** The member routes with no server and no database, on the sample network. */
export function createMemoryApi(options: MemoryApiOptions = {}) {
  const {baseURL = 'http://douz.test', onChange} = options;
  const records = options.records ?? openingRecords(options.now ?? Date.now());
  const network = structuredClone(sampleNetwork(records.openedOn));
  const now = (): Instant => Date.now() + records.clockLead;

  function inWorld<Result>(act: (world: World) => Result): Result {
    const instant = now();
    const today = dateAt(instant, ZONE);
    const world = {records, network, baseURL, now: instant, today};
    try {
      applyDeadlines(world);
      return act(world);
    } finally {
      // A refusal can change a record too: it uses up a try.
      onChange?.(records);
    }
  }

  const adapter: AxiosAdapter = async config =>
    inWorld(world => respond(world, config));

  function setClock(instant: Instant): void {
    records.clockLead = instant - Date.now();
    onChange?.(records);
  }

  function onHostedPage(orderId: string, event: PageEvent): void {
    inWorld(world => followPage(world, orderId, event));
  }

  const payByCard: CardPayer = async ({id}) => onHostedPage(id, 'approved');

  const backstage: Backstage = {
    http: axios.create({baseURL, adapter}),
    setClock: async instant => setClock(instant),
    inbox: async () => [...records.inbox],
    takeCash: async (facilityId, code) =>
      inWorld(world => takeCash(world, facilityId, code)),
    scan: async (facilityId, token) =>
      inWorld(world => scanToken(world, facilityId, token)),
  };

  return {
    baseURL,
    adapter,
    records,
    network,
    now,
    setClock,
    onHostedPage,
    payByCard,
    backstage,
  };
}

export type MemoryApi = ReturnType<typeof createMemoryApi>;
