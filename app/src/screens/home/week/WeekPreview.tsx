import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chevron} from '../../../components/Icon/Chevron';
import {Surface} from '../../../components/Surface/Surface';
import {Text} from '../../../components/Text/Text';
import {outingsDuring} from '../../../models/outings';
import {useToday, useZone} from '../../../utils/hooks/clock';
import {weekOf} from './weekOf';
import {WeekStrip} from './WeekStrip';

export function WeekPreview({subscriptions}: {subscriptions: Subscription[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const week = weekOf(useToday());
  const outings = outingsDuring(subscriptions, week, useZone());

  return (
    <Surface onPress={() => navigation.navigate('FamilyWeek')}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="title">{t('week.title')}</Text>
          <Text variant="small" colour="ink-soft">
            {t('week.sessionCount', {count: outings.length})}
          </Text>
        </View>
        <Chevron />
      </View>
      <WeekStrip monday={week.startDate} outings={outings} />
    </Surface>
  );
}
