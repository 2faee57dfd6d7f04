import {startKannel} from './kannel';
import type {Mailbox} from './message';
import {startSmtp} from './smtp';

/** Receives the server's e-mails by SMTP and its texts by Kannel's protocol. */
export async function startInbox() {
  const mailbox: Mailbox = {messages: [], isDown: false};
  const [smtp, kannel] = await Promise.all([
    startSmtp(mailbox),
    startKannel(mailbox),
  ]);
  return {
    env: {...smtp.env, ...kannel.env},
    /** Oldest first. */
    messages: () => [...mailbox.messages],
    setDown(isDown: boolean): void {
      mailbox.isDown = isDown;
    },
    async stop(): Promise<void> {
      await Promise.all([smtp.stop(), kannel.stop()]);
    },
  };
}
