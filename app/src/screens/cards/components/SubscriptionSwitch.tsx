import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {clsx} from 'clsx';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Text} from '../../../components/Text/Text';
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

export function SubscriptionSwitch({subscriptions, value, onChange}: Props) {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    <View
      role="radiogroup"
      aria-label={t('cards.subscription')}
      className="flex-row flex-wrap rounded-[22px] bg-quiet">
      {subscriptions.map(each => (
        <Pressable
          key={each.id}
          role="radio"
          aria-checked={each.id === value}
          onPress={() => onChange(each.id)}
          className={clsx(
            'min-h-11 max-w-full grow justify-center rounded-[22px] px-4 py-1 active:opacity-70',
            each.id === value ? 'bg-action' : 'bg-transparent',
          )}>
          <Text
            variant="title"
            centred
            colour={each.id === value ? 'on-action' : 'ink'}>
            {namesOf(each, subscriptions).map(format.name).join(' · ')}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
