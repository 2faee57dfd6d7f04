import {randomBytes} from 'node:crypto';
import {hashOf, type Fields} from '@douz/server/payments/cmi/hash';
import {decodeHTML} from 'entities';

export const CMI_STORE_KEY = 'DevStoreKey-7fQ2mZ9x';

/** The hidden inputs of our server's hosted page, as a browser would post them. */
export async function openHostedPage(hostedPageUrl: string): Promise<Fields> {
  const page = await (await fetch(hostedPageUrl)).text();
  const inputs = page.matchAll(/name="([^"]+)"\s+value="([^"]*)"/g);
  return Object.fromEntries(
    [...inputs].map(([, name, value = '']) => [name, decodeHTML(value)]),
  );
}

/** What CMI posts after a card attempt. `changes` are signed along with the rest. */
export function cmiNotice(
  request: Fields,
  outcome: 'approve' | 'decline',
  changes: Fields = {},
): Fields {
  const {hash, ...echoed} = request;
  const isApproved = outcome === 'approve';
  const fields = {
    ...echoed,
    Response: isApproved ? 'Approved' : 'Declined',
    ProcReturnCode: isApproved ? '00' : '51',
    AuthCode: isApproved ? '123456' : '',
    ErrMsg: isApproved ? '' : 'Insufficient funds',
    TransId: randomBytes(7).toString('hex').toUpperCase(),
    mdStatus: '1',
    MaskedPan: '400000***0002',
    'EXTRA.CARDBRAND': 'VISA',
    ...changes,
  };
  return {...fields, HASH: hashOf(fields, CMI_STORE_KEY)};
}

/** Gives our server's answer, such as `ACTION=POSTAUTH`. */
export async function sendCallback(
  notice: Fields,
  url = notice.callbackUrl ?? '',
): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(notice),
  });
  return response.text();
}
