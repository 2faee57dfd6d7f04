import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMakeSale, type PricedSale} from '../../utils/hooks/counter';
import {Dialog} from '../Dialog/Dialog';
import {CashForm} from './CashForm';
import {QuoteLines} from './QuoteLines';
import {SaleMade} from './SaleMade';
import {UnansweredNotice} from './UnansweredNotice';

interface Props {
  priced: PricedSale;
  onCancel: () => void;
  /** Called when the dialog is closed after the sale. */
  onDone: () => void;
}

/** Takes the cash for a registration or a renewal, then offers its papers. */
export function SaleDialog({priced, onCancel, onDone}: Props) {
  const {t} = useTranslation();
  const sale = useMakeSale();
  const [change, setChange] = useState(0);
  const kind = 'subscriptionId' in priced.request ? 'renew' : 'register';

  function confirm(due: number) {
    setChange(due);
    return sale.mutateAsync(priced);
  }

  return sale.data ? (
    <Dialog title={t(`counter.${kind}.done`)} onClose={onDone}>
      <SaleMade sale={sale.data} change={change} onDone={onDone} />
    </Dialog>
  ) : (
    <Dialog
      title={t('counter.cash.title')}
      onClose={() => sale.isPending || onCancel()}>
      <QuoteLines quote={priced.quote} />
      <CashForm total={priced.quote.total} onConfirm={confirm} />
      <UnansweredNotice error={sale.error} />
    </Dialog>
  );
}
