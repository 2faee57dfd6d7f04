import type {Network} from '@douz/domain/contracts/network';
import {dateAt} from '@douz/domain/rules/time';
import type {Backstage} from './backstage';

export async function readClock({http}: Backstage) {
  const {serverTime, zone} = (await http.get<Network>('/network')).data;
  const now = Date.parse(serverTime);
  return {now, zone, today: dateAt(now, zone)};
}
