import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useState} from 'react';
import {createPortal, flushSync} from 'react-dom';
import {ReferenceSlip} from './ReferenceSlip';

/** Render `slip` anywhere; it is in the page only while `print` has the dialog open. */
export function useSlipPrinter(subscription: Subscription) {
  const [isPrinting, setPrinting] = useState(false);
  return {
    slip:
      isPrinting &&
      createPortal(
        <ReferenceSlip subscription={subscription} />,
        document.body,
      ),
    print() {
      flushSync(() => setPrinting(true));
      window.addEventListener('afterprint', () => setPrinting(false), {
        once: true,
      });
      window.print();
    },
  };
}
