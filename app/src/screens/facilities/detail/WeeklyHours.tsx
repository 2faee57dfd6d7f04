import type {OpeningHours} from '@douz/domain/contracts/catalogue';
import {capitalised} from '@douz/domain/format/dates';
import {WEEK_FROM_MONDAY, weekdayOf} from '@douz/domain/rules/calendar';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge/Badge';
import {Surface} from '../../../components/Surface/Surface';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {useToday} from '../../../utils/hooks/clock';

export function WeeklyHours({hours}: {hours: readonly OpeningHours[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = weekdayOf(useToday());

  return (
    <Surface>
      {WEEK_FROM_MONDAY.map(weekday => {
        const colour = weekday === today ? 'ink' : 'ink-soft';
        const ranges = hours
          .filter(range => range.weekday === weekday)
          .map(({open, close}) => format.ltr(`${open}–${close}`))
          .sort();
        return (
          <View
            key={weekday}
            accessible
            className="flex-row items-center gap-3">
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
              <Text colour={colour}>
                {capitalised(format.weekday(weekday))}
              </Text>
              {weekday === today && (
                <Badge tone="lime" label={t('subscription.today')} />
              )}
            </View>
            <Text colour={colour}>
              {ranges.join('\n') || t('facilities.closed')}
            </Text>
          </View>
        );
      })}
    </Surface>
  );
}
