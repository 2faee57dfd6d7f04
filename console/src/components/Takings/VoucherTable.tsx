import type {Voucher} from '@douz/domain/contracts/counter';
import {Printer} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../i18n/useFormat';
import {managementPaths} from '../../routes/management';
import {useZone} from '../../utils/hooks/clock';
import {usePrintPdf} from '../../utils/hooks/files';
import {IconButton} from '../Button/IconButton';
import {Captioned} from '../Table/Captioned';
import {DataTable} from '../Table/DataTable';

export function VoucherTable({vouchers}: {vouchers: readonly Voucher[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const zone = useZone();
  const print = usePrintPdf();
  return (
    <DataTable
      label={t('counter.vouchers.title')}
      rows={vouchers}
      rowKey={({id}) => id}
      pageSize={10}
      columns={[
        {
          header: t('counter.vouchers.document'),
          cell: ({kind, number}) => (
            <Captioned
              title={t(
                kind === 'credit_note'
                  ? 'counter.vouchers.creditNote'
                  : 'counter.vouchers.receipt',
              )}
              caption={number}
            />
          ),
        },
        {
          header: t('counter.vouchers.payer'),
          cell: ({buyerName, issuedAt}) => (
            <Captioned
              title={buyerName}
              caption={format.instant(issuedAt, zone)}
            />
          ),
        },
        {
          header: t('counter.vouchers.method'),
          cell: ({tender, cashier}) => (
            <Captioned
              title={t(`tenders.${tender}`)}
              caption={cashier?.fullName}
            />
          ),
        },
        {
          header: t('counter.vouchers.amount'),
          end: true,
          cell: ({kind, amount}) =>
            format.amount(kind === 'credit_note' ? -amount : amount),
        },
        {
          header: t('common.actions'),
          bare: true,
          end: true,
          cell: ({id, number}) => (
            <IconButton
              glyph={Printer}
              label={t('counter.vouchers.print', {number})}
              onPress={() =>
                print.isPending || print.mutate(managementPaths.document(id))
              }
            />
          ),
        },
      ]}
    />
  );
}
