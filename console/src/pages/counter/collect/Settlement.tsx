import type {CounterOrder} from '@douz/domain/contracts/counter';
import {isUnpaid} from '@douz/domain/rules/orders';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {KeyHint} from '../../../components/Button/KeyHint';
import {Card} from '../../../components/Card/Card';
import {IconDisc} from '../../../components/Icon/IconDisc';
import {CashForm} from '../../../components/Sale/CashForm';
import {ChangeDue} from '../../../components/Sale/ChangeDue';
import {ReceiptButton} from '../../../components/Sale/ReceiptButton';
import {UnansweredNotice} from '../../../components/Sale/UnansweredNotice';
import type {Collection} from './useCollection';
import {useOutcomeWords} from './useOutcomeWords';

/** The cash form for an order that can be paid; else what became of the order. */
export function Settlement({
  order,
  collection,
}: {
  order: CounterOrder;
  collection: Collection;
}) {
  const {t} = useTranslation();
  const {payment, change, take, next, focusCode} = collection;
  const present = payment.data ?? order;
  const {glyph, tone, title, message} = useOutcomeWords(
    present,
    payment.isSuccess,
  );
  const isTaken = tone === 'success';

  if (isUnpaid(present.status)) {
    return (
      <Card title={t('counter.cash.title')} className="border-violet">
        <CashForm total={order.total} onConfirm={take} />
        <UnansweredNotice error={payment.error} />
      </Card>
    );
  }
  return (
    <Card>
      <div
        role="alert"
        className="flex flex-col items-center gap-1 text-center">
        <IconDisc glyph={glyph} tone={tone} size={72} />
        <h2 className="mt-2 text-heading">{title}</h2>
        <p className="font-normal text-ink-soft">{message}</p>
      </div>
      {isTaken && <ChangeDue change={change} />}
      <div className="flex flex-wrap gap-2 *:grow">
        {present.receiptId && (
          <ReceiptButton
            autoFocus={isTaken}
            variant={isTaken ? 'primary' : 'outline'}
            receiptId={present.receiptId}
            onPrinted={focusCode}
          />
        )}
        <Button variant="secondary" onPress={next}>
          {t('counter.collect.next')}
          <KeyHint>{t('counter.keys.escape')}</KeyHint>
        </Button>
      </div>
    </Card>
  );
}
