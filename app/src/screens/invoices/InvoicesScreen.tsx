import type {Invoice} from '@douz/domain/contracts/invoices';
import {groupsOf, type Group} from '@douz/domain/lists/groups';
import {useTranslation} from 'react-i18next';
import {EmptyArt} from '../../assets/empty/EmptyArt';
import {Button} from '../../components/Button/Button';
import {Glow} from '../../components/Glow/Glow';
import {ListScreen} from '../../components/Screen/ListScreen';
import {EmptyState} from '../../components/State/EmptyState';
import {QueryView} from '../../components/State/QueryView';
import type {ScreenProps} from '../../navigation/params';
import {useInvoices} from '../../utils/hooks/invoices';
import {PaymentDocuments} from './components/PaymentDocuments';

const drawRow = ({item}: {item: Group<Invoice>}) => (
  <PaymentDocuments documents={item} />
);

// An invoice and its receipt share a card, or the amount would seem paid twice.
const paymentOf = ({kind, id, orderId}: Invoice) =>
  kind === 'credit_note' ? id : orderId;

export function InvoicesScreen({navigation}: ScreenProps<'Invoices'>) {
  const {t} = useTranslation();
  const query = useInvoices();

  return (
    <ListScreen
      title={t('invoices.title')}
      backdrop={<Glow hue="violet" strength={0.3} />}
      onRefresh={query.refetch}
      data={groupsOf(query.data ?? [], paymentOf)}
      keyExtractor={([first]) => first.id}
      renderItem={drawRow}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <EmptyState
              art={<EmptyArt name="invoices" />}
              title={t('invoices.empty.title')}
              message={t('invoices.empty.message')}>
              <Button
                label={t('subscription.findFacility')}
                onPress={() => navigation.popTo('Tabs', {screen: 'Facilities'})}
              />
            </EmptyState>
          )}
        </QueryView>
      }
    />
  );
}
