import {listen} from '../server/listen';
import type {Mailbox} from './message';

const USERNAME = 'douz';
const PASSWORD = 'sendsms-stand-in';
const LONGEST_TEXT = 70;

function sendSms(
  mailbox: Mailbox,
  {pathname, searchParams}: URL,
): [number, string] {
  const {username, password, to, text, coding, charset} =
    Object.fromEntries(searchParams);
  if (pathname !== '/cgi-bin/sendsms') {
    return [404, 'Unknown request'];
  }
  if (username !== USERNAME || password !== PASSWORD) {
    return [403, 'Authorization failed'];
  }
  if (!to || !text) {
    return [400, 'Missing receiver or text'];
  }
  if (mailbox.isDown) {
    return [503, 'Try again later'];
  }
  // Like Kannel, it garbles and cuts a text and still answers 202.
  const sent =
    coding === '2' && charset === 'UTF-8'
      ? text.slice(0, LONGEST_TEXT)
      : text.replace(/[^ -~]/g, '?');
  mailbox.keep({channel: 'sms', to, text: sent, attachments: []});
  return [202, '0: Accepted for delivery'];
}

export async function startKannel(mailbox: Mailbox) {
  const {url, stop} = await listen((request, response) => {
    const [status, words] = sendSms(mailbox, new URL(request.url ?? '', url));
    response.writeHead(status).end(words);
  });
  return {
    env: {
      KANNEL_URL: url,
      KANNEL_USERNAME: USERNAME,
      KANNEL_PASSWORD: PASSWORD,
      KANNEL_FROM: 'Douz',
    },
    stop,
  };
}
