import type {Channel} from '@douz/domain/contracts/network';

export interface Message {
  channel: Channel;
  to: string;
  text: string;
  subject?: string;
  html?: string;
  attachments: {filename?: string; content: Buffer}[];
}

/** What the mail and SMS stand-ins share. */
export interface Mailbox {
  messages: Message[];
  isDown: boolean;
}
