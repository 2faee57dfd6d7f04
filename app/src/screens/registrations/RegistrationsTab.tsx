import {
  subscriptionStatuses,
  type Subscription,
  type SubscriptionStatus,
} from '@douz/domain/contracts/subscriptions';
import {useNavigation} from '@react-navigation/native';
import Link21 from 'iconsax-react-native/dist/esm/Link21';
import ReceiptText from 'iconsax-react-native/dist/esm/ReceiptText';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/Button/IconButton';
import {SubscriptionCard} from '../../components/cards/subscription/SubscriptionCard';
import {Chips} from '../../components/Choice/Chips';
import {Glow} from '../../components/Glow/Glow';
import {MenuRow} from '../../components/Menu/MenuRow';
import {ListScreen} from '../../components/Screen/ListScreen';
import {QueryView} from '../../components/State/QueryView';
import {Skeleton} from '../../components/State/Skeleton';
import {byUrgency} from '../../models/subscriptions';
import {useReload} from '../../utils/hooks/reload';
import {useSubscriptions} from '../../utils/hooks/subscriptions';
import {keys} from '../../utils/query/keys';
import {OpenOrders} from '../payment/OpenOrders';
import {WaysToSubscribe} from './components/WaysToSubscribe';

const drawRow = ({item}: {item: Subscription}) => (
  <SubscriptionCard subscription={item} />
);

export function RegistrationsTab() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useSubscriptions();
  const reload = useReload(keys.subscriptions, keys.orders);
  const [wanted, setWanted] = useState<SubscriptionStatus>();

  const all = query.data ?? [];
  const statuses = subscriptionStatuses.filter(status =>
    all.some(each => each.status === status),
  );
  // The last registration of the chosen status may have moved on to another.
  const filter = statuses.find(status => status === wanted);
  const options = [
    {value: undefined, label: t('registrations.all')},
    ...statuses.map(value => ({
      value,
      label: t(`subscription.status.${value}`),
    })),
  ];

  return (
    <ListScreen
      heading={t('common.tabs.Registrations')}
      headerEnd={
        <IconButton
          variant="filled"
          glyph={ReceiptText}
          label={t('invoices.title')}
          onPress={() => navigation.navigate('Invoices')}
        />
      }
      backdrop={<Glow hue="success" strength={0.26} />}
      pinned={
        statuses.length > 1 && (
          <Chips
            label={t('registrations.filter')}
            options={options}
            value={filter}
            onChange={setWanted}
          />
        )
      }
      onRefresh={reload}
      data={all
        .filter(each => !filter || each.status === filter)
        .sort(byUrgency)}
      keyExtractor={each => each.id}
      renderItem={drawRow}
      ListHeaderComponent={
        <View className="gap-4 pb-4">
          <OpenOrders />
          {all.length > 0 && (
            <MenuRow
              glyph={Link21}
              tone="lime"
              label={t('link.title')}
              onPress={() => navigation.navigate('LinkRegistration')}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={<Skeleton height={180} />}>
          {() => (
            <WaysToSubscribe
              art="week"
              title={t('registrations.empty.title')}
              message={t('registrations.empty.message')}
            />
          )}
        </QueryView>
      }
    />
  );
}
