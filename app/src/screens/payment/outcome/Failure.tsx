import type {Order} from '@douz/domain/contracts/orders';
import {collectorOf, collectorsFor} from '@douz/domain/rules/orders';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {OnlineButton} from '../../../components/Button/OnlineButton';
import {ResultCard} from '../../../components/cards/ResultCard';
import {useAnnouncement} from '../../../components/Notice/useAnnouncement';
import {ScrollScreen} from '../../../components/Screen/ScrollScreen';
import {useFormat} from '../../../i18n/useFormat';
import {useOnline} from '../../../utils/hooks/connection';
import {useNetwork} from '../../../utils/hooks/network';
import {useOrderAgain} from '../../../utils/hooks/wizard';
import {RefundNotice} from '../RefundNotice';
import {useOrderFacts} from '../useOrderFacts';

/** An order that failed, was cancelled or expired, and the ways to order it again. */
export function Failure({order}: {order: Order}) {
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const facts = useOrderFacts(order);
  const again = useMutation({mutationFn: useOrderAgain(order)});
  const offered = collectorsFor(
    order.total,
    useNetwork().data?.processors ?? [],
  );

  const same = collectorOf(order);
  const other = same === 'counter' ? 'cmi' : 'counter';
  const cause =
    order.status === 'expired'
      ? 'expired'
      : (order.failureReason ?? 'declined');
  const title = t(`payment.failure.${cause}.title`);
  useAnnouncement(title);

  return (
    <ScrollScreen
      title={t('payment.title')}
      footer={
        <>
          <OnlineButton
            label={t(
              same === 'counter'
                ? 'payment.failure.newCode'
                : 'payment.failure.tryAgain',
            )}
            offlineReason={t('payment.offline')}
            disabled={again.isPending}
            onPress={() => again.mutateAsync(same)}
          />
          {offered.includes(other) && (
            <Button
              variant="secondary"
              label={t(`payment.failure.instead.${other}`)}
              disabled={again.isPending || !isOnline}
              onPress={() => again.mutateAsync(other)}
            />
          )}
        </>
      }>
      <RefundNotice order={order} />
      <ResultCard
        outcome="failure"
        title={title}
        message={t(`payment.failure.${cause}.message`)}
        amount={format.amount(order.total)}
        facts={facts}
      />
    </ScrollScreen>
  );
}
