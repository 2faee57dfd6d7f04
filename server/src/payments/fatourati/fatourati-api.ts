import type {FatouratiBill} from '@douz/domain/contracts/orders';
import {SECOND} from '@douz/domain/rules/time';
import * as z from 'zod';
import {SIGNATURE_HEADER, type FatouratiSettings} from './signature';

// Under the app's 15 s, so that the payer hears why.
const TIME_LIMIT = 10 * SECOND;

const grantSchema = z.object({access_token: z.string()});

const billSchema = z.object({
  tokenRef: z.string(),
  refPaymentSystems: z
    .array(z.object({description: z.string(), urlSite: z.string().nullish()}))
    .default([]),
});

async function post(url: string, request: RequestInit): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    redirect: 'error',
    ...request,
  });
  if (!response.ok) {
    throw new Error(`Fatourati answered ${response.status}.`);
  }
  return response.json();
}

export async function requestBill(
  settings: FatouratiSettings,
  order: object,
  signature: string,
): Promise<FatouratiBill> {
  const {baseUrl, apiVersion, merchantCode, store} = settings;
  const signal = AbortSignal.timeout(TIME_LIMIT);
  const grant = grantSchema.parse(
    await post(settings.tokenUrl, {
      signal,
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: settings.clientId,
        client_secret: settings.clientSecret,
      }),
    }),
  );
  const bill = billSchema.parse(
    await post(
      `${baseUrl}/api/${apiVersion}/merchants/${merchantCode}/stores/${store}/token`,
      {
        signal,
        body: JSON.stringify(order),
        headers: {
          authorization: `Bearer ${grant.access_token}`,
          'content-type': 'application/json',
          [SIGNATURE_HEADER]: signature,
        },
      },
    ),
  );
  return {
    reference: bill.tokenRef,
    // The app opens these, so nothing but a web address gets through.
    sites: bill.refPaymentSystems.flatMap(({description, urlSite}) =>
      urlSite && /^https?:\/\//.test(urlSite)
        ? [{name: description, url: urlSite}]
        : [],
    ),
  };
}
