import {useTranslation} from 'react-i18next';
import {EmptyArt} from '../../assets/empty/EmptyArt';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {EmptyState} from '../../components/State/EmptyState';
import {QueryView} from '../../components/State/QueryView';
import {Skeleton} from '../../components/State/Skeleton';
import type {ScreenProps} from '../../navigation/params';
import {useInvoices} from '../../utils/hooks/invoices';
import {InvoiceViewer} from './components/InvoiceViewer';

export function InvoiceScreen({route}: ScreenProps<'Invoice'>) {
  const {t} = useTranslation();
  const {data, error, isFetching, refetch} = useInvoices();
  const invoice = data?.find(({id}) => id === route.params.invoiceId);
  if (invoice) {
    return <InvoiceViewer key={invoice.id} invoice={invoice} />;
  }

  // A receipt issued a moment ago is not in the saved list: only a fresh one can rule it out.
  const fresh = isFetching || error ? undefined : data;
  return (
    <ScrollScreen title={t('invoices.title')}>
      <QueryView
        query={{data: fresh, error, refetch}}
        skeleton={<Skeleton height={220} count={2} />}>
        {() => (
          <EmptyState
            art={<EmptyArt name="invoices" />}
            title={t('invoices.missing.title')}
            message={t('invoices.missing.message')}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
