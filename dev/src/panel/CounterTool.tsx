import {writeAmount} from '@douz/domain/format/numbers';
import {isUnpaid} from '@douz/domain/rules/orders';
import {groupDigits} from '@douz/domain/text/codes';
import {Copyable} from './Copyable';
import {useAction, useHolder} from './queries';
import {Tool} from './Tool';

export function CounterTool() {
  const {takeCash} = window.douz.backstage;
  const {mutate: run, error, isPending} = useAction();
  const waiting = useHolder().orders.flatMap(
    ({paymentCode, status, facility, total}) =>
      paymentCode && isUnpaid(status) ? {paymentCode, facility, total} : [],
  );

  return (
    <Tool title="Cashier" error={error}>
      {waiting.length === 0 && (
        <p className="soft">An order to pay in cash will show here.</p>
      )}
      {waiting.map(({paymentCode, facility, total}) => (
        <div key={paymentCode} className="line">
          <Copyable text={groupDigits(paymentCode)} />
          <button
            type="button"
            className="main"
            disabled={isPending}
            onClick={() => run(() => takeCash(facility.id, paymentCode))}>
            Take {writeAmount(total, 'en')}
          </button>
        </div>
      ))}
    </Tool>
  );
}
