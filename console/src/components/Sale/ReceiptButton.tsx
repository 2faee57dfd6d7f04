import {Printer} from 'iconsax-reactjs';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {managementPaths} from '../../routes/management';
import {usePrintPdf} from '../../utils/hooks/files';
import {Button} from '../Button/Button';

interface Props extends Pick<
  ComponentProps<typeof Button>,
  'autoFocus' | 'variant'
> {
  receiptId: string;
  onPrinted?: () => void;
}

export function ReceiptButton({receiptId, onPrinted, ...button}: Props) {
  const {t} = useTranslation();
  const print = usePrintPdf();
  return (
    <Button
      {...button}
      glyph={Printer}
      isPending={print.isPending}
      onPress={() =>
        print.mutate(managementPaths.document(receiptId), {
          onSuccess: onPrinted,
        })
      }>
      {t('counter.sale.printReceipt')}
    </Button>
  );
}
