import type {Channel} from '@douz/domain/contracts/network';
import {SECOND} from '@douz/domain/rules/time';
import {Inject, Injectable} from '@nestjs/common';
import {LOG, type Log} from '../monitoring/log';
import {SETTINGS, type Settings} from '../settings/settings';

export function channelsOf({kannel}: Settings): Channel[] {
  return kannel ? ['email', 'sms'] : ['email'];
}

/** Sends through Kannel, which silently cuts a text after 70 characters. */
@Injectable()
export class SmsSender {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {}

  /** Throws if trying again could help. */
  async send(to: string, text: string): Promise<void> {
    if (!this.settings.kannel) {
      throw new Error('Kannel has no settings.');
    }
    const {url, ...account} = this.settings.kannel;
    const request = new URL('/cgi-bin/sendsms', url);
    // Without both `coding` and `charset`, Arabic arrives as garbage.
    request.search = String(
      new URLSearchParams({
        ...account,
        to,
        text,
        coding: '2',
        charset: 'UTF-8',
      }),
    );
    const {ok, status, body} = await fetch(request, {
      signal: AbortSignal.timeout(10 * SECOND),
    });
    await body?.cancel();
    if (status >= 500) {
      throw new Error(`Kannel answered ${status}.`);
    }
    if (!ok) {
      this.log.error({status}, 'Kannel refused a message');
    }
  }
}
