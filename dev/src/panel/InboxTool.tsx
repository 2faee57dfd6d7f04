import type {Delivery} from '../backstage/backstage';
import {codeIn} from '../backstage/codes';
import {Copyable} from './Copyable';
import {useInbox} from './queries';
import {Tool} from './Tool';

const MOST_SHOWN = 6;

function Message({channel, to, subject, text}: Delivery) {
  const code = codeIn(text);
  return (
    <li className="message">
      <details>
        <summary>
          {to}
          <bdi className="soft">{subject ?? channel}</bdi>
        </summary>
        <p dir="auto">{text}</p>
      </details>
      {code && <Copyable text={code} />}
    </li>
  );
}

export function InboxTool() {
  const messages = useInbox().map((message, place) => (
    <Message key={place} {...message} />
  ));
  return (
    <Tool title="Inbox, newest first">
      {messages.length > 0 ? (
        <ul>{messages.slice(-MOST_SHOWN).reverse()}</ul>
      ) : (
        <p className="soft">E-mails and text messages arrive here.</p>
      )}
    </Tool>
  );
}
