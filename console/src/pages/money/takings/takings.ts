import type {Tender} from '@douz/domain/contracts/invoices';
import type {Takings} from '@douz/domain/contracts/money';
import {writeAmount} from '@douz/domain/format/numbers';
import type {Hue} from '@douz/domain/look/colours';
import {useTranslation} from 'react-i18next';
import type {TableColumn} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';
import {useLanguage} from '../../../i18n/useLanguage';

export const TENDER_HUES: Record<Tender, Hue> = {
  cmi: 'violet',
  fatourati: 'sky',
  cash: 'lime',
  free: 'mauve',
};

/** The figures that end every table of takings. */
export function useTakingsColumns(): TableColumn<Takings>[] {
  const {t} = useTranslation();
  const language = useLanguage();
  const {number} = useFormat();
  return [
    {
      header: t('money.takings.receipts'),
      end: true,
      cell: row => number(row.receipts),
    },
    ...(['received', 'refunded', 'net'] as const).map(figure => ({
      header: t(`money.takings.${figure}`),
      end: true,
      cell: (row: Takings) => writeAmount(row[figure], language, 2),
    })),
  ];
}
