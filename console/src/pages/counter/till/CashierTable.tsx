import type {Till} from '@douz/domain/contracts/counter';
import {useTranslation} from 'react-i18next';
import {Person} from '../../../components/Avatar/Person';
import {Card} from '../../../components/Card/Card';
import {DataTable} from '../../../components/Table/DataTable';
import {useFormat} from '../../../i18n/useFormat';

export function CashierTable({rows}: {rows: Till['byCashier']}) {
  const {t} = useTranslation();
  const {amount, number} = useFormat();
  return (
    <Card title={t('counter.till.byCashier')}>
      <DataTable
        label={t('counter.till.byCashier')}
        rows={rows}
        rowKey={({cashier}) => cashier.id}
        columns={[
          {
            header: t('roles.cashier'),
            cell: ({cashier, receipts}) => (
              <Person
                name={cashier.fullName}
                caption={t('money.takings.receiptCount', {
                  count: receipts,
                  number: number(receipts),
                })}
              />
            ),
          },
          {
            header: t('money.takings.received'),
            end: true,
            cell: row => amount(row.received),
          },
          {
            header: t('money.takings.refunded'),
            end: true,
            cell: row => amount(row.refunded),
          },
          {
            header: t('money.takings.netTakings'),
            end: true,
            cell: row => (
              <span className="font-semibold text-violet-ink">
                {amount(row.net)}
              </span>
            ),
          },
        ]}
      />
    </Card>
  );
}
