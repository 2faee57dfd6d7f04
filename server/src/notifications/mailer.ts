import {SECOND} from '@douz/domain/rules/time';
import {Inject, Injectable, type OnApplicationShutdown} from '@nestjs/common';
import {createTransport, type NodemailerError} from 'nodemailer';
import {LOG, type Log} from '../monitoring/log';
import {SETTINGS, type Settings} from '../settings/settings';
import {isLoopback} from '../settings/values';
import {letterText, type Letter} from './letter';
import {letterHtml} from './letter-html';

// 5.7.x is the relay refusing us, which its administrator can mend.
function isUnknownMailbox({command, response = ''}: NodemailerError): boolean {
  return command === 'RCPT TO' && /^55[013](?!.5\.7\.)/.test(response);
}

/** For job handlers: it throws when the mail server is down, so the job is tried again. */
@Injectable()
export class Mailer implements OnApplicationShutdown {
  private readonly transport;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
  ) {
    const url = settings.smtpUrl;
    this.transport = createTransport({
      url,
      pool: true,
      maxRequeues: 1,
      // Letters carry sign-in codes.
      requireTLS: !isLoopback(url),
      connectionTimeout: 10 * SECOND,
      greetingTimeout: 10 * SECOND,
      socketTimeout: 30 * SECOND,
    });
  }

  async send(to: string, letter: Letter): Promise<void> {
    const {seller, mailFrom = seller.email} = this.settings;
    const signature = [seller.name, seller.address, seller.email];
    await this.transport
      .sendMail({
        from: {name: 'Douz', address: mailFrom},
        replyTo: seller.email,
        to: {name: '', address: to},
        subject: letter.subject,
        text: letterText(letter, signature),
        html: letterHtml(letter, signature),
        attachments: letter.attachments,
        headers: {
          'Auto-Submitted': 'auto-generated',
          'Content-Language': letter.language,
        },
      })
      .catch((error: NodemailerError) => {
        // The mail server's own words quote the recipient.
        const {code, command, responseCode} = error;
        const reason = [code, command, responseCode].filter(Boolean).join(' ');
        if (!isUnknownMailbox(error)) {
          throw new Error(`The mail server did not take a message: ${reason}`);
        }
        this.log.warn({reason}, 'A mailbox does not exist');
      });
  }

  onApplicationShutdown(): void {
    this.transport.close();
  }
}
