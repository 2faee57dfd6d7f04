import {cashPaymentSchema} from '@douz/domain/contracts/counter';
import {useEffect, useState} from 'react';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';
import {useHandover} from '../../../navigation/handover';
import {useFindOrder, useTakeCash} from '../../../utils/hooks/counter';
import {useShortcuts} from '../../../utils/hooks/shortcuts';
import {paymentCodeIn} from '../../../utils/scanner/layouts';
import {useScanner} from '../../../utils/scanner/useScanner';

export type Collection = ReturnType<typeof useCollection>;

/** One payer after another: a code, its order, the cash. A scan starts the next at any step. */
export function useCollection() {
  const form = useSchemaForm(cashPaymentSchema, {paymentCode: ''});
  const lookup = useFindOrder();
  const payment = useTakeCash();
  const [change, setChange] = useState(0);

  const focusCode = () => form.setFocus('paymentCode');

  function next() {
    // The answer to a payment must be seen.
    if (!payment.isPending) {
      payment.reset();
      lookup.reset();
      form.reset(undefined, {keepFieldsRef: true});
      focusCode();
    }
  }

  function open(paymentCode: string) {
    if (!payment.isPending) {
      next();
      lookup.mutate(paymentCode);
    }
  }

  async function take(due: number) {
    setChange(due);
    await payment.mutateAsync(lookup.variables ?? '');
  }

  useShortcuts({Escape: next});
  useScanner(strokes => {
    const paymentCode = paymentCodeIn(strokes);
    if (paymentCode) {
      open(paymentCode);
    }
    return paymentCode !== undefined;
  });

  const {paymentCode: handedOver} = useHandover();
  const {mutate: find} = lookup;
  useEffect(() => {
    if (handedOver) {
      find(handedOver);
    }
  }, [handedOver, find]);

  return {form, lookup, payment, change, open, take, next, focusCode};
}
