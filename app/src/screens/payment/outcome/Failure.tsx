import type {Order} from '@douz/domain/contracts/orders';
import {collectorOf, collectorsFor} from '@douz/domain/rules/orders';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {OnlineButton} from '../../../components/Button/OnlineButton';
import {useOnline} from '../../../utils/hooks/connection';
import {useNetwork} from '../../../utils/hooks/network';
import {useOrderAgain} from '../../../utils/hooks/wizard';
import {Outcome} from './Outcome';

/** An order that failed, was cancelled or expired, and the ways to order it again. */
export function Failure({order}: {order: Order}) {
  const {t} = useTranslation();
  const isOnline = useOnline();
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

  return (
    <Outcome
      order={order}
      outcome="failure"
      title={t(`payment.failure.${cause}.title`)}
      message={t(`payment.failure.${cause}.message`)}>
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
    </Outcome>
  );
}
