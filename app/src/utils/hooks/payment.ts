import type {Order} from '@douz/domain/contracts/orders';
import {collectorOf} from '@douz/domain/rules/orders';
import {MINUTE, SECOND} from '@douz/domain/rules/time';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {setPayingOrder, useWizard} from '../../store/wizard';
import {keys} from '../query/keys';
import {useNow} from './clock';
import {useServices} from './services';

const POLL_EVERY = 3 * SECOND;
const CARD_PATIENCE = 2 * MINUTE;

export function useHostedPageUrl(orderId: string) {
  const {payments} = useServices();
  return useQuery({
    queryKey: keys.hostedPage(orderId),
    queryFn: () => payments.hostedPageUrl(orderId),
    // Coming back from the bank's SMS must not disturb the page.
    staleTime: 'static',
  });
}

/** Polls an unpaid order: a card for two minutes, a code for as long as it is shown. */
export function usePaymentWatch(order: Order) {
  const {payments} = useServices();
  const client = useQueryClient();
  const [hasWaited, setWaited] = useState(false);
  const isOverdue = useNow(SECOND) >= Date.parse(order.expiresAt);
  const isWatching = !hasWaited || isOverdue || collectorOf(order) !== 'cmi';

  useEffect(() => {
    if (!hasWaited) {
      const timer = setTimeout(() => setWaited(true), CARD_PATIENCE);
      return () => clearTimeout(timer);
    }
  }, [hasWaited]);

  useQuery({
    queryKey: keys.paymentStatus(order.id),
    async queryFn() {
      const status = await payments.getStatus(order.id);
      if (status !== order.status) {
        await client.invalidateQueries({queryKey: keys.order(order.id)});
      }
      return status;
    },
    enabled: useIsFocused() && isWatching,
    refetchInterval: POLL_EVERY,
  });

  return {isWatching, isOverdue, watchAgain: () => setWaited(false)};
}

/** Reopens a payment that was under way when the app was last closed. */
export function useResumePayment(): void {
  const navigation = useNavigation();
  useEffect(() => {
    const orderId = useWizard.getState().payingOrderId;
    if (orderId && navigation.isFocused()) {
      navigation.navigate('Order', {orderId});
    }
  }, [navigation]);
}

/** A payment is no longer under way once its outcome is seen or its screen is left. */
export function useEndOfPayment(isSettled: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    const end = () => setPayingOrder(null);
    return isSettled ? end() : navigation.addListener('beforeRemove', end);
  }, [isSettled, navigation]);
}
