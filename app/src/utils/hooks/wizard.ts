import type {Order} from '@douz/domain/contracts/orders';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {collectorOf, isUnpaid, type Collector} from '@douz/domain/rules/orders';
import {StackActions, useNavigation} from '@react-navigation/native';
import {fromByteArray} from 'base64-js';
import {useDevice} from '../../device/DeviceProvider';
import {
  attemptFor,
  draftOfOrder,
  newDraft,
  renewalDraft,
  type Choices,
  type Draft,
} from '../../models/draft';
import {
  noteFailure,
  noteOrdered,
  setDraft,
  useWizard,
} from '../../store/wizard';
import {useCreateOrder} from './orders';

export function useStartWizard() {
  const navigation = useNavigation();
  function open(draft: Draft) {
    setDraft(draft);
    navigation.navigate('Wizard');
  }
  return {
    register: (choices: Choices) => open(newDraft(choices)),
    renew: ([first, ...others]: readonly Subscription[]) =>
      first && open(renewalDraft(first, others)),
  };
}

/** Orders a draft and opens its payment. False when the draft now says why not. */
export function usePlaceOrder() {
  const navigation = useNavigation();
  const device = useDevice();
  const {mutateAsync: createOrder} = useCreateOrder();

  function openPayment(order: Order) {
    const needsPage = isUnpaid(order.status) && collectorOf(order) === 'cmi';
    // Back from a payment leads to the tabs, never into the finished wizard.
    navigation.navigate('Tabs', undefined, {pop: true});
    navigation.navigate(needsPage ? 'CardPayment' : 'Order', {
      orderId: order.id,
    });
  }

  return async (draft: Draft, collector: Collector): Promise<boolean> => {
    const freshKey = fromByteArray(device.randomBytes(18));
    const attempt = attemptFor(draft, collector, freshKey);
    setDraft({...draft, collector, attempt, setback: undefined});
    const order = await createOrder(attempt).catch(noteFailure);
    if (order) {
      openPayment(order);
      noteOrdered(order);
    }
    return Boolean(order);
  };
}

/** Orders the same again. If something has changed since, the wizard says what. */
export function useOrderAgain(order: Order) {
  const navigation = useNavigation();
  const placeOrder = usePlaceOrder();
  const promoCode = useWizard(wizard => wizard.promoCodes[order.id]);
  return async (collector: Collector) => {
    if (!(await placeOrder(draftOfOrder(order, promoCode), collector))) {
      navigation.dispatch(StackActions.replace('Wizard'));
    }
  };
}
