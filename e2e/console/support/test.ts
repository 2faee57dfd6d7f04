import {team} from '@douz/dev/sample/staff';
import type {StaffRole} from '@douz/domain/contracts/staff';
import {found} from '@douz/domain/failures/refusal';
import {preferredLanguage} from '@douz/domain/format/language';
import {test as base} from '../../app/support/test';
import {START} from '../../harness/test';
import {deskOn, type Desk} from './desk';

/** Opens a page as the sample team's member with this role, with no typing. */
export type OpenAs = (role: StaffRole, path?: string) => Promise<void>;

export const sampleStaff = (role: StaffRole) =>
  found(team.find(each => each.role === role));

export const test = base.extend<{desk: Desk; openAs: OpenAs}>({
  // What staff sell and change stays, so the app's tests get other servers.
  serverOptions: [{now: START}, {scope: 'worker'}],
  viewport: {width: 1366, height: 768},

  desk: ({page, locale}, provide) =>
    provide(deskOn(page, preferredLanguage([locale ?? 'en']))),

  openAs: ({desk, context, server, backstage}, provide) =>
    provide(async (role, path) => {
      const {email, password} = sampleStaff(role);
      const {data} = await backstage.http.post('/staff/login', {
        email,
        password,
      });
      const session = {
        name: 'douz.console.session',
        value: JSON.stringify({state: {token: data.token}}),
      };
      await context.setStorageState({
        cookies: [],
        origins: [{origin: server.url, localStorage: [session]}],
      });
      await desk.open(path);
    }),
});
