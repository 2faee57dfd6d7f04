import type {Tender} from '@douz/domain/contracts/invoices';
import {ReceiptMinus, Printer} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {Figure} from '../../../components/Card/Figure';
import {Dialog} from '../../../components/Dialog/Dialog';
import {useFormat} from '../../../i18n/useFormat';
import {managementPaths} from '../../../routes/management';
import {usePrintPdf} from '../../../utils/hooks/files';

export interface Refunded {
  creditNoteId: string;
  amount: number;
  tender: Tender;
}

/** Douz has booked the refund. This says how the money itself goes back. */
export function RefundedDialog({
  creditNoteId,
  amount,
  tender,
  onClose,
}: Refunded & {onClose: () => void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const print = usePrintPdf();
  const footer = (
    <>
      <Button variant="secondary" onPress={() => onClose()}>
        {t('common.done')}
      </Button>
      <Button
        autoFocus
        glyph={Printer}
        isPending={print.isPending}
        onPress={() => print.mutate(managementPaths.document(creditNoteId))}>
        {t('money.refund.print')}
      </Button>
    </>
  );
  return (
    <Dialog title={t('money.refund.done')} onClose={onClose} footer={footer}>
      <Figure
        hero
        glyph={ReceiptMinus}
        tone="violet"
        label={t('money.refund.amount')}
        value={format.amount(amount)}
        detail={t(`tenders.${tender}`)}
      />
      <p>
        {t(
          tender === 'cash'
            ? 'money.refund.giveCash'
            : 'money.refund.useProcessor',
        )}
      </p>
    </Dialog>
  );
}
