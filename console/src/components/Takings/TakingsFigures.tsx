import type {Takings} from '@douz/domain/contracts/money';
import {ReceiptAdd, ReceiptMinus, Wallet2} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n/useFormat';
import {Figure} from '../Card/Figure';
import {Figures} from '../Card/Figures';

export function TakingsFigures({total}: {total: Takings}) {
  const {t} = useTranslation();
  const {amount, number} = useFormat();
  return (
    <Figures>
      <Figure
        hero
        glyph={Wallet2}
        tone="violet"
        label={t('money.takings.netTakings')}
        value={amount(total.net)}
        detail={t('money.takings.netDetail')}
      />
      <Figure
        glyph={ReceiptAdd}
        tone="success"
        label={t('money.takings.received')}
        value={amount(total.received)}
        detail={t('money.takings.receiptCount', {
          count: total.receipts,
          number: number(total.receipts),
        })}
      />
      <Figure
        glyph={ReceiptMinus}
        tone="warning"
        label={t('money.takings.refunded')}
        value={amount(total.refunded)}
        detail={t('money.takings.refundedDetail')}
      />
    </Figures>
  );
}
