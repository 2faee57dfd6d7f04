import type {Order} from '@douz/domain/contracts/orders';
import type {ComponentProps, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultCard} from '../../../components/cards/ResultCard';
import {useAnnouncement} from '../../../components/Notice/useAnnouncement';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {useFormat} from '../../../i18n/useFormat';
import {RefundNotice} from '../RefundNotice';
import {useOrderFacts} from '../useOrderFacts';

type Props = PropsWithChildren<{order: Order}> &
  Pick<
    ComponentProps<typeof ResultCard>,
    'outcome' | 'title' | 'message' | 'facts'
  >;

/** How an order stands and, as children, what to do next. */
export function Outcome({order, facts = [], children, ...result}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const orderFacts = useOrderFacts(order);
  useAnnouncement(result.title);
  return (
    <ScrollScreen title={t('payment.title')} footer={children}>
      <RefundNotice order={order} />
      <ResultCard
        {...result}
        amount={format.amount(order.total)}
        facts={[...orderFacts, ...facts]}
      />
    </ScrollScreen>
  );
}
