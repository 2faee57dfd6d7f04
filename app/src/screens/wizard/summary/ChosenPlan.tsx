import type {FacilityOffer, Plan} from '@douz/domain/contracts/catalogue';
import type {Quote} from '@douz/domain/contracts/orders';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActivityThumb} from '../../../assets/activities/ActivityThumb';
import {HeroCard} from '../../../components/cards/HeroCard';
import {Caption} from '../../../components/Choice/Caption';
import {Icon, type Glyph} from '../../../components/Icon/Icon';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {useActivitiesAt} from '../../../utils/hooks/catalogue';
import {useSchedule} from './useSchedule';

function Line({glyph, words}: {glyph: Glyph; words?: string}) {
  return words ? (
    <View className="flex-row gap-2">
      <Icon glyph={glyph} size={20} colour="violet-ink" />
      <Text className="flex-1">{words}</Text>
    </View>
  ) : null;
}

interface Props {
  offer: FacilityOffer;
  plan: Plan;
  quote: Quote;
}

export function ChosenPlan({offer, plan, quote}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {shown: activity} = useActivitiesAt(offer, plan.activityId);
  const {sharedDates, sharedSlots} = useSchedule(quote, plan);
  const names = activity ? [activity.names, plan.names] : [plan.names];
  return (
    <HeroCard>
      <View className="flex-row items-center gap-3">
        <ActivityThumb icon={activity?.icon ?? 'other'} size={48} />
        <Caption
          label={names.map(format.name).join(' · ')}
          detail={format.name(offer.names)}
        />
      </View>
      <View className="gap-2">
        <Line glyph={Calendar} words={sharedDates} />
        <Line
          glyph={Clock}
          words={
            plan.slotsPerWeek === 0 ? t('subscription.freeAccess') : sharedSlots
          }
        />
      </View>
    </HeroCard>
  );
}
