import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../../components/Choice/Chips';
import {useFormat} from '../../../i18n/useFormat';

interface Props {
  subscriptions: Subscription[];
  value: string;
  onChange: (subscriptionId: string) => void;
}

/** The activity, and the facility or plan only where two would read alike. */
function namesOf(
  {id, activity, facility, plan}: Subscription,
  all: Subscription[],
) {
  const alike = all.filter(
    each => each.id !== id && each.activity.id === activity.id,
  );
  if (alike.length === 0) {
    return [activity.names];
  }
  const sharesFacility = alike.some(each => each.facility.id === facility.id);
  return [activity.names, (sharesFacility ? plan : facility).names];
}

export function SubscriptionSwitch({subscriptions, ...choice}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const options = subscriptions.map(each => ({
    value: each.id,
    label: namesOf(each, subscriptions).map(format.name).join(' · '),
  }));
  return (
    options.length > 1 && (
      <Chips label={t('cards.subscription')} options={options} {...choice} />
    )
  );
}
