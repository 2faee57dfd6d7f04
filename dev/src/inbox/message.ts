import type {Channel} from '@douz/domain/contracts/network';

export interface Message {
  channel: Channel;
  to: string;
  text: string;
  subject?: string;
  html?: string;
  attachments: {filename?: string; content: Buffer}[];
}

export interface MessageStore {
  keep: (message: Message) => void;
  /** Oldest first. */
  messages: () => Message[];
}

/** What the mail and SMS stand-ins share. */
export interface Mailbox extends Pick<MessageStore, 'keep'> {
  isDown: boolean;
}
