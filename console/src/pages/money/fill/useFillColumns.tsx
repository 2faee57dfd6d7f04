import type {Fill} from '@douz/domain/contracts/money';
import {percentFilled} from '@douz/domain/rules/fill';
import {seatsLeft} from '@douz/domain/rules/slots';
import {useTranslation} from 'react-i18next';
import {FillBar} from '../../../components/Bar/FillBar';
import type {TableColumn} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';

export function useFillColumns(): TableColumn<Fill>[] {
  const {t} = useTranslation();
  const {number} = useFormat();
  return [
    {header: t('money.fill.taken'), end: true, cell: row => number(row.booked)},
    {
      header: t('money.fill.left'),
      end: true,
      cell: row => number(seatsLeft(row)),
    },
    {
      header: t('money.fill.share'),
      end: true,
      cell: row => (
        <span className="ms-auto flex w-40 items-center gap-2 md:w-64">
          <FillBar fill={row} />
          <span className="w-12 shrink-0 font-semibold">
            {t('money.fill.percent', {percent: percentFilled(row)})}
          </span>
        </span>
      ),
    },
  ];
}
