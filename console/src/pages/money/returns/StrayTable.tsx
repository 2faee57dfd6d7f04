import type {StrayPayment} from '@douz/domain/contracts/money';
import {dateAt} from '@douz/domain/rules/time';
import {TickCircle} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge/Badge';
import {Button} from '../../../components/Button/Button';
import {Captioned} from '../../../components/Table/Captioned';
import {DataTable, type TableColumn} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';
import {useZone} from '../../../utils/hooks/clock';

interface Props {
  payments: readonly StrayPayment[];
  onReturn: (payment: StrayPayment) => void;
}

export function StrayTable({payments, onReturn}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const zone = useZone();
  const columns: TableColumn<StrayPayment>[] = [
    {
      header: t('money.returns.payer'),
      cell: ({payer}) => (
        <Captioned
          title={payer?.fullName ?? t('money.returns.deleted')}
          caption={payer && format.phone(payer.phone)}
        />
      ),
    },
    {
      header: t('money.returns.transaction'),
      cell: row => (
        <Captioned
          title={row.externalId}
          caption={t(`tenders.${row.tender}`)}
        />
      ),
    },
    {
      header: t('fields.facility'),
      cell: row => (
        <Captioned
          title={format.name(row.facilityNames)}
          caption={format.instant(row.receivedAt, zone)}
        />
      ),
    },
    {
      header: t('money.amount'),
      end: true,
      cell: row => (
        <span className="font-semibold text-violet-ink">
          {format.amount(row.amount)}
        </span>
      ),
    },
    {
      header: t('staff.status'),
      end: true,
      cell: row =>
        row.returnedAt ? (
          <Badge tone="success" glyph={TickCircle}>
            {t('money.returns.returnedOn', {
              date: format.date(
                dateAt(Date.parse(row.returnedAt), zone),
                'dayAndMonth',
              ),
            })}
          </Badge>
        ) : (
          <Button variant="secondary" onPress={() => onReturn(row)}>
            {t('money.returns.mark')}
          </Button>
        ),
    },
  ];
  return (
    <DataTable
      label={t('money.returns.title')}
      columns={columns}
      rows={payments}
      rowKey={({id}) => id}
    />
  );
}
