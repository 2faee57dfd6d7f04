import {randomBytes} from 'node:crypto';
import {SECOND} from '@douz/domain/rules/time';
import type {Queryable} from '../../database/database';
import {hiddenInputs, html} from '../../markup/html';
import type {Settings} from '../../settings/settings';
import type {Clock} from '../../time/network-clock';
import type {CardProcessor, Payable} from '../card-processor';
import type {Page} from '../pages/page';
import {pageTexts} from '../pages/texts';
import {cmiReturnUrl} from '../payment-urls';
import {MAD, wireAmount} from '../wire';
import {cmiAttempts} from './cmi.tables';
import {signRequest} from './hash';

export const STORE_TYPE = '3D_PAY_HOSTING';

const SESSION_SECONDS = {least: 30, most: 2700};
// The session ends this long before the order, so that its callback arrives in time.
const MARGIN_SECONDS = 60;

function billingName(fullName: string): string {
  const kept = fullName
    .normalize('NFD')
    .replace(/[^\w -]/g, '')
    .trim();
  return /\w/.test(kept) ? kept : 'Client';
}

export class CmiProcessor implements CardProcessor {
  constructor(
    private readonly cmi: NonNullable<Settings['cmi']>,
    private readonly settings: Settings,
    private readonly db: Queryable,
    private readonly clock: Clock,
  ) {}

  async page(
    {order, payer}: Payable,
    pageKey: string,
  ): Promise<Page | undefined> {
    const seconds =
      Math.floor((order.expiresAt - this.clock.now()) / SECOND) -
      MARGIN_SECONDS;
    if (seconds < SESSION_SECONDS.least) {
      return undefined;
    }
    const {publicUrl, seller} = this.settings;
    const oid = randomBytes(16).toString('hex');
    const okUrl = cmiReturnUrl(publicUrl, pageKey, 'ok');
    await this.db.insert(cmiAttempts).values({oid, orderId: order.id, okUrl});

    const request = {
      clientid: this.cmi.clientId,
      storetype: STORE_TYPE,
      TranType: 'PreAuth',
      currency: MAD,
      amount: wireAmount(order.total),
      oid,
      okUrl,
      failUrl: cmiReturnUrl(publicUrl, pageKey, 'failed'),
      shopurl: cmiReturnUrl(publicUrl, pageKey, 'cancelled'),
      callbackUrl: `${publicUrl}/pay/cmi/callback`,
      CallbackResponse: 'true',
      AutoRedirect: 'true',
      // CMI takes 64 characters, and a cut address would be someone else's.
      email: payer.email.length > 64 ? seller.email : payer.email,
      BillToName: billingName(payer.fullName),
      lang: order.language,
      rnd: randomBytes(10).toString('hex'),
      sessiontimeout: String(Math.min(seconds, SESSION_SECONDS.most)),
      hashAlgorithm: 'ver3',
      encoding: 'UTF-8',
    };
    const inputs = hiddenInputs(signRequest(request, this.cmi.storeKey));
    const t = pageTexts(order.language);
    return {
      language: order.language,
      title: t('cmiTitle'),
      text: t('cmiText'),
      body: html`<form method="post" action="${this.cmi.gatewayUrl}">${inputs}<button>${t('cmiAction')}</button></form>`,
    };
  }
}
