import {usePreferences} from '@douz/app/src/store/preferences';
import {beginSession} from '@douz/app/src/store/session';
import {MINUTE, type Instant} from '@douz/domain/rules/time';
import type {Backstage} from '../backstage/backstage';
import {logIn} from '../backstage/member';
import {readClock} from '../backstage/time';
import {skipTime, type Phone} from '../device/phone';
import {familyHolder} from '../sample/logins';

/** Drives the stand-ins. The panel uses it, and scripts find it at `window.douz`. */
export function createControls(phone: Phone, backstage: Backstage) {
  async function moveClock(to: (now: Instant) => Instant) {
    const {now} = await readClock(backstage);
    await backstage.setClock(to(now));
    skipTime(phone, to(now) - now);
  }

  async function readQr(): Promise<string> {
    const scanner = await import(/* webpackChunkName: "scanner" */ './scanner');
    return scanner.scanScreen();
  }

  return {
    phone,
    backstage,
    setPreferences: usePreferences.setState,
    /** From the signed-out screens, without typing. */
    signIn: (login = familyHolder) =>
      logIn(backstage, login).then(beginSession),
    openLink: (url: string) => phone.setState({incomingLink: {url}}),
    setClock: (instant: Instant) => moveClock(() => instant),
    advanceClock: (milliseconds: number) =>
      moveClock(now => now + milliseconds),
    async leaveAppFor(minutes: number): Promise<void> {
      phone.setState({foreground: 'background'});
      await moveClock(now => now + minutes * MINUTE);
      phone.setState({foreground: 'active'});
    },
    readQr,
    scanAt: async (facilityId: string) =>
      backstage.scan(facilityId, await readQr()),
  };
}

declare global {
  interface Window {
    douz: ReturnType<typeof createControls>;
  }
}
