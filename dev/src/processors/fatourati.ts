import {createHmac, randomInt, randomUUID} from 'node:crypto';
import {html} from '@douz/server/markup/html';
import express from 'express';
import {listen} from '../server/listen';
import {standInPage} from './site';

const MERCHANT = {merchantCode: '100024', store: '100030'};
const CLIENT = {id: 'douz-dev', secret: 'DevClientSecret-4kT8wq'};
const API_KEY = 'DevApiKey-2hN6vR0c';

interface Bill {
  orderId: string;
  totalAmount: number;
  cashierId: string;
  paymentMode: string;
  isCancellable: boolean;
  expiryDate: string;
  orderLinks: {callbackURL: string; cancelURL: string};
}

// Written apart from the server's, so that each checks the other.
function sign(totalAmount: number, values: unknown[]): string {
  const plaintext = [
    totalAmount.toFixed(2),
    '504',
    MERCHANT.merchantCode,
    MERCHANT.store,
    ...values,
    API_KEY,
  ];
  return createHmac('sha256', API_KEY)
    .update(plaintext.filter(Boolean).join('|'))
    .digest('hex');
}

/** Issues references as Fatourati does, and has a site where they can be paid. */
export async function startFatourati(port?: number) {
  const bills = new Map<string, Bill>();
  let isDown = false;
  const accessToken = randomUUID();
  const site = express().use(
    express.json(),
    express.urlencoded({extended: false}),
  );
  const {url, stop} = await listen(site, port);

  async function notify(
    kind: 'payment' | 'cancellation',
    tokenRef: string,
    transaction: string,
    changes: Partial<Bill> = {},
  ) {
    const bill = bills.get(tokenRef);
    if (!bill) {
      throw new Error(`No Fatourati reference ${tokenRef}.`);
    }
    const {orderId, totalAmount, orderLinks} = {...bill, ...changes};
    const paid = {
      operator: 'BANK',
      channel: 'WEB',
      paymentMode: 'CARD',
      decisionCode: 0,
    };
    const [address, signed] =
      kind === 'payment'
        ? [
            orderLinks.callbackURL,
            [
              paid.operator,
              paid.channel,
              tokenRef,
              orderId,
              paid.paymentMode,
              transaction,
            ],
          ]
        : [orderLinks.cancelURL, [tokenRef, orderId, transaction]];
    const response = await fetch(address, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-signature': sign(totalAmount, signed),
      },
      body: JSON.stringify({
        ...MERCHANT,
        ...paid,
        tokenRef,
        orderId,
        totalAmount,
        currency: '504',
        fatouratiTransactionNumber: transaction,
      }),
    });
    return {status: response.status, body: await response.json()};
  }

  site.use((_request, response, next) =>
    isDown ? response.sendStatus(503) : next(),
  );

  site.post('/token', ({body}, response) => {
    const isClient =
      body.client_id === CLIENT.id && body.client_secret === CLIENT.secret;
    response
      .status(isClient ? 200 : 401)
      .json(isClient ? {access_token: accessToken} : {});
  });

  site.post(
    `/api/v1/merchants/${MERCHANT.merchantCode}/stores/${MERCHANT.store}/token`,
    ({body, headers}, response) => {
      const bill: Bill = body;
      const signed = [
        bill.orderId,
        bill.cashierId,
        bill.paymentMode,
        bill.isCancellable,
        bill.expiryDate,
      ];
      if (
        headers.authorization !== `Bearer ${accessToken}` ||
        headers['x-signature'] !== sign(bill.totalAmount, signed)
      ) {
        response.sendStatus(401);
        return;
      }
      const tokenRef = String(randomInt(10 ** 12, 10 ** 13));
      bills.set(tokenRef, bill);
      response.json({
        tokenRef,
        qrCode: '',
        refPaymentSystems: [
          {description: 'Banque Exemple', urlSite: `${url}/site/${tokenRef}`},
        ],
      });
    },
  );

  site.get('/site/:reference', ({params}, response) => {
    response.send(
      standInPage(
        'Fatourati',
        'en',
        html`<strong>${params.reference}</strong><form method="post"><button>Pay</button></form>`,
      ),
    );
  });

  site.post('/site/:reference', ({params}, response, fail) => {
    notify('payment', params.reference, randomUUID()).then(
      ({status}) =>
        response.send(
          standInPage(
            'Fatourati',
            'en',
            html`<strong>${status === 200 ? 'Paid' : 'Refused'}</strong>`,
          ),
        ),
      fail,
    );
  });

  return {
    stop,
    notify,
    setDown(down: boolean): void {
      isDown = down;
    },
    env: {
      FATOURATI_BASE_URL: url,
      FATOURATI_TOKEN_URL: `${url}/token`,
      FATOURATI_API_VERSION: 'v1',
      FATOURATI_CLIENT_ID: CLIENT.id,
      FATOURATI_CLIENT_SECRET: CLIENT.secret,
      FATOURATI_MERCHANT_CODE: MERCHANT.merchantCode,
      FATOURATI_STORE: MERCHANT.store,
      FATOURATI_CASHIER_ID: '1',
      FATOURATI_API_KEY: API_KEY,
      FATOURATI_SIGNATURE: 'hmac-sha256',
    },
  };
}
