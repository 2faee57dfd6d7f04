import {preferredLanguage} from '@douz/domain/format/language';
import {hiddenInputs, html, Html} from '@douz/server/markup/html';
import {signRequest, type Fields} from '@douz/server/payments/cmi/hash';
import express from 'express';
import {listen} from '../server/listen';
import {CMI_STORE_KEY, cmiNotice, sendCallback} from './cmi-notices';
import {standInPage} from './site';

const CLIENT_ID = '600000001';
const GATEWAY_PATH = '/fim/est3Dgate';

const LABELS = {
  en: {approve: 'Approve', decline: 'Decline', cancel: 'Cancel'},
  fr: {approve: 'Accepter', decline: 'Refuser', cancel: 'Annuler'},
  ar: {approve: 'قبول', decline: 'رفض', cancel: 'إلغاء'},
};

function cardPage({lang = '', amount = '', oid = ''}: Fields): string {
  const buttons = Object.entries(LABELS[preferredLanguage([lang])]).map(
    ([outcome, label]) =>
      html`<button name="outcome" value="${outcome}">${label}</button>`,
  );
  return standInPage(
    'CMI',
    lang,
    html`<strong dir="ltr">${amount} MAD</strong>
      <form method="post" action="/attempts/${oid}">${buttons}</form>`,
  );
}

function returnPage(url = '', notice: Fields): string {
  const submit = new Html('<script>document.forms[0].submit()</script>');
  return standInPage(
    'CMI',
    'en',
    html`<form method="post" action="${url}">${hiddenInputs(notice)}</form>${submit}`,
  );
}

/** A gateway that speaks CMI's protocol, with a button for each outcome. */
export async function startCmi(port?: number) {
  const requests = new Map<string, Fields>();
  const site = express().use(express.urlencoded({extended: false}));

  site.post(GATEWAY_PATH, ({body: request}: {body: Fields}, response) => {
    if (
      request.clientid !== CLIENT_ID ||
      request.hash !== signRequest(request, CMI_STORE_KEY).hash ||
      !request.oid
    ) {
      response.status(400).send('The merchant or the hash is wrong.');
      return;
    }
    requests.set(request.oid, request);
    response.send(cardPage(request));
  });

  site.post('/attempts/:oid', ({params, body}, response, fail) => {
    const request = requests.get(params.oid);
    if (!request) {
      response.status(404).send('The payment session is over.');
    } else if (body.outcome === 'cancel') {
      response.redirect(303, request.shopurl ?? '');
    } else {
      const notice = cmiNotice(request, body.outcome);
      const url = body.outcome === 'approve' ? request.okUrl : request.failUrl;
      sendCallback(notice).then(
        () => response.send(returnPage(url, notice)),
        fail,
      );
    }
  });

  const {url, stop} = await listen(site, port);
  return {
    stop,
    env: {
      CMI_GATEWAY_URL: url + GATEWAY_PATH,
      CMI_CLIENT_ID: CLIENT_ID,
      CMI_STORE_KEY,
    },
  };
}
