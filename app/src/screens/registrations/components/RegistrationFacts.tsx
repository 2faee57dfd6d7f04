import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {capitalised} from '@douz/domain/format/dates';
import {byWeekOrder} from '@douz/domain/rules/slots';
import {useTranslation} from 'react-i18next';
import {FactsCard} from '../../../components/cards/FactsCard';
import {useFormat} from '../../../i18n/useFormat';
import {useSubscriptionTexts} from '../../../i18n/useSubscriptionTexts';

export function RegistrationFacts({
  subscription,
}: {
  subscription: Subscription;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const texts = useSubscriptionTexts();
  const {slots, plan, startDate, endDate, price, reference, source} =
    subscription;
  const week = [...slots].sort(byWeekOrder).map(slot => ({
    label: capitalised(format.weekday(slot.weekday)),
    value: texts.hours(slot),
  }));
  const freeAccess = {
    label: t('subscription.freeAccess'),
    value: t('subscription.duringOpeningHours'),
  };

  return (
    <>
      <FactsCard
        title={t('registrations.slots')}
        facts={week.length > 0 ? week : [freeAccess]}
      />
      <FactsCard
        title={format.name(plan.names)}
        facts={[
          {
            label: t('registrations.start'),
            value: format.date(startDate, 'long'),
          },
          {label: t('registrations.end'), value: format.date(endDate, 'long')},
          {
            label: t('registrations.price'),
            value: format.amount(price),
            money: true,
          },
          {label: t('registrations.reference'), value: format.ltr(reference)},
          {
            label: t('registrations.source'),
            value: t(`subscription.source.${source}`),
          },
        ]}
      />
    </>
  );
}
