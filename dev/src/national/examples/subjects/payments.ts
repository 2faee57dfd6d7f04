import {randomUUID} from 'node:crypto';
import {basename} from 'node:path/posix';
import {toCentimes} from '@douz/domain/rules/money';
import {
  SIGNATURE_HEADER,
  signatureOf,
} from '@douz/server/payments/fatourati/signature';
import {MAD} from '@douz/server/payments/wire';
import {cmiNotice, openHostedPage} from '../../../processors/cmi-notices';
import {formOf} from '../../calls';
import type {Deployment} from '../../deployment';
import {approvalOf} from '../../sales';
import type {Examples, Scene} from '../example';
import {unpaidOrder} from '../purchases';

const SIGNED_FIELDS = [
  'operator',
  'channel',
  'tokenRef',
  'orderId',
  'paymentMode',
  'fatouratiTransactionNumber',
];

export function signedByFatourati(
  {settings: {fatourati}}: Deployment,
  body: Record<string, unknown>,
) {
  const amount = toCentimes(Number(body.totalAmount));
  const values = SIGNED_FIELDS.map(name => String(body[name] ?? ''));
  const signature = fatourati ? signatureOf(fatourati, amount, values) : '';
  return {body, headers: {[SIGNATURE_HEADER]: signature}};
}

async function fatouratiNotice(scene: Scene, details: object = {}) {
  const {id, total, fatourati} = await unpaidOrder(scene, 'fatourati');
  return signedByFatourati(scene, {
    merchantCode: scene.settings.fatourati?.merchantCode,
    store: scene.settings.fatourati?.store,
    tokenRef: fatourati?.reference,
    orderId: id,
    totalAmount: total,
    currency: MAD,
    fatouratiTransactionNumber: randomUUID(),
    ...details,
  });
}

async function cmiPage(scene: Scene) {
  const url = (await unpaidOrder(scene, 'cmi')).hostedPageUrl ?? '';
  return {url, key: basename(url)};
}

export const paymentExamples: Examples = {
  'GET /pay/page/{key}': async scene => ({
    params: {key: (await cmiPage(scene)).key},
    expects: '<form',
  }),
  'GET /pay/done/{outcome}': () => ({
    params: {outcome: 'ok'},
    query: {language: 'ar'},
  }),

  'POST /pay/cmi/callback': async scene =>
    approvalOf(await unpaidOrder(scene, 'cmi')),
  'GET /pay/cmi/return/{key}/{outcome}': async scene => ({
    params: {key: (await cmiPage(scene)).key, outcome: 'ok'},
  }),
  'POST /pay/cmi/return/{key}/{outcome}': async scene => {
    const {url, key} = await cmiPage(scene);
    const notice = cmiNotice(await openHostedPage(url), 'decline');
    return {params: {key, outcome: 'failed'}, ...formOf(notice)};
  },

  'POST /pay/fatourati/payment': scene =>
    fatouratiNotice(scene, {
      operator: 'BANK',
      channel: 'WEB',
      paymentMode: 'CARD',
      decisionCode: 0,
    }),
  'POST /pay/fatourati/cancellation': fatouratiNotice,
  'GET /pay/fatourati/status': async scene => {
    const {id, fatourati} = await unpaidOrder(scene, 'fatourati');
    return {
      query: {order_id: id, token_ref: fatourati?.reference ?? ''},
      expects: 'PENDING',
    };
  },
};
