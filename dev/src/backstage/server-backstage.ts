import type {ScanVerdict} from '@douz/domain/contracts/access';
import {found} from '@douz/domain/failures/refusal';
import {toIso} from '@douz/domain/rules/time';
import axios from 'axios';
import {gates, staff} from '../sample/staff';
import type {Backstage, Delivery} from './backstage';

export interface ServerAddresses {
  apiUrl: string;
  controlsUrl: string;
}

const bearing = (secret: string) => ({
  headers: {Authorization: `Bearer ${secret}`},
});

/** Works through the dev controls, and as the sample network's cashiers and gates. */
export function serverBackstage({
  apiUrl,
  controlsUrl,
}: ServerAddresses): Backstage {
  const http = axios.create({baseURL: apiUrl, proxy: false});
  const controls = http.create({baseURL: controlsUrl});

  return {
    http,
    async setClock(now) {
      await controls.post('/clock', {now: toIso(now)});
    },
    inbox: async () => (await controls.get<Delivery[]>('/inbox')).data,
    async takeCash(facilityId, paymentCode) {
      const {email, password} = found(
        staff.find(
          each => each.role === 'cashier' && each.facilityId === facilityId,
        ),
      );
      const {data} = await http.post<{token: string}>('/staff/login', {
        email,
        password,
      });
      await http.post(
        '/staff/cash-payments',
        {paymentCode},
        bearing(data.token),
      );
    },
    async scan(facilityId, token) {
      const {key} = found(gates.find(gate => gate.facilityId === facilityId));
      const scan = {scanId: crypto.randomUUID(), token};
      return (await http.post<ScanVerdict>('/gate/scans', scan, bearing(key)))
        .data;
    },
  };
}
