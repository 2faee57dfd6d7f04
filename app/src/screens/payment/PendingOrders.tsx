import type {Order} from '@douz/domain/contracts/orders';
import {collectorOf, isUnpaid} from '@douz/domain/rules/orders';
import {useNavigation} from '@react-navigation/native';
import MoneyRecive from 'iconsax-react-native/dist/esm/MoneyRecive';
import Timer1 from 'iconsax-react-native/dist/esm/Timer1';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Caption} from '../../components/Choice/Caption';
import {Chevron} from '../../components/Icon/Chevron';
import {IconDisc} from '../../components/Icon/IconDisc';
import {Rule} from '../../components/Surface/Rule';
import {Surface} from '../../components/Surface/Surface';
import {Text} from '../../components/Text/Text';
import {useFormat} from '../../i18n/useFormat';
import {useZone} from '../../utils/hooks/clock';
import {useOpenOrders} from '../../utils/hooks/orders';

function PendingOrder({order}: {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  const zone = useZone();
  const navigation = useNavigation();
  const isOwed = isUnpaid(order.status);
  const tone = isOwed ? 'warning' : 'sky';
  const deadline = format.instant(order.expiresAt, zone, 'dayAndMonth');

  return (
    <Surface
      rim={tone}
      onPress={() => navigation.navigate('Order', {orderId: order.id})}>
      <View className="flex-row items-center gap-3">
        <IconDisc glyph={isOwed ? Timer1 : MoneyRecive} tone={tone} />
        <Caption
          label={t(
            isOwed
              ? `payment.awaiting.${collectorOf(order)}`
              : 'payment.refund.title',
          )}
          detail={format.name(order.facility.names)}
        />
        <Chevron />
      </View>
      {isOwed && (
        <>
          <Rule />
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="small" colour="ink-soft">
              {t('payment.awaiting.deadline', {deadline})}
            </Text>
            <Text variant="title" colour="violet-ink">
              {format.amount(order.total)}
            </Text>
          </View>
        </>
      )}
    </Surface>
  );
}

/** A card for each order that waits for its payment, or for a refund. */
export function PendingOrders() {
  const {data: orders = []} = useOpenOrders();
  return orders.map(order => <PendingOrder key={order.id} order={order} />);
}
