import type {Invoice} from '@douz/domain/contracts/invoices';
import {useTranslation} from 'react-i18next';
import {FactsCard} from '../../../components/cards/FactsCard';
import {useFormat} from '../../../i18n/useFormat';
import {useZone} from '../../../utils/hooks/clock';

export function InvoiceDetails({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const format = useFormat();
  const zone = useZone();
  return (
    <FactsCard
      facts={[
        {label: t('invoices.number'), value: format.ltr(invoice.number)},
        {
          label: t('invoices.date'),
          value: format.instant(invoice.issuedAt, zone),
        },
        {
          label: t('invoices.facility'),
          value: format.name(invoice.facilityNames),
        },
        {
          label: t('invoices.method'),
          value: t(`invoices.tender.${invoice.tender}`),
        },
      ]}
      total={{
        label: t('invoices.amount'),
        value: format.amount(invoice.amount),
      }}
    />
  );
}
