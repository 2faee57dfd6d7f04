import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK} from '../server/loopback';
import type {Mailbox} from './message';

const refusal = (responseCode: number, text: string) =>
  Object.assign(new Error(text), {responseCode});

/** A mail server that keeps what it gets. No mailbox exists under `.invalid`. */
export async function startSmtp(mailbox: Mailbox) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({address}, _session, done) {
      if (mailbox.isDown) {
        return done(refusal(421, `Cannot deliver to <${address}> now`));
      }
      done(
        address.endsWith('.invalid')
          ? refusal(550, `<${address}> is unknown`)
          : null,
      );
    },
    onData(stream, {envelope}, done) {
      simpleParser(stream).then(({subject, text = '', html, attachments}) => {
        for (const {address: to} of envelope.rcptTo) {
          mailbox.keep({
            channel: 'email',
            to,
            subject,
            text,
            html: html || undefined,
            attachments: attachments.map(({filename, content}) => ({
              filename,
              content,
            })),
          });
        }
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  const server = smtp.listen(0, LOOPBACK);
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return {
    env: {SMTP_URL: `smtp://${LOOPBACK}:${port}`},
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
