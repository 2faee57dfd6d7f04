import {startKannel} from './kannel';
import type {Mailbox, Message, MessageStore} from './message';
import {startSmtp} from './smtp';

function inMemory(): MessageStore {
  const kept: Message[] = [];
  return {keep: message => kept.push(message), messages: () => [...kept]};
}

/** Receives the server's e-mails by SMTP and its texts by Kannel's protocol. */
export async function startInbox({keep, messages} = inMemory()) {
  const mailbox: Mailbox = {keep, isDown: false};
  const [smtp, kannel] = await Promise.all([
    startSmtp(mailbox),
    startKannel(mailbox),
  ]);
  return {
    env: {...smtp.env, ...kannel.env},
    messages,
    setDown(isDown: boolean): void {
      mailbox.isDown = isDown;
    },
    async stop(): Promise<void> {
      await Promise.all([smtp.stop(), kannel.stop()]);
    },
  };
}
