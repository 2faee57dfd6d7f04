import {activityHue} from '@douz/domain/look/activities/looks';
import {hues} from '@douz/domain/look/colours';
import {plusDays, type CalendarDate} from '@douz/domain/rules/calendar';
import {clsx} from 'clsx';
import {View} from 'react-native';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import type {Outing} from '../../../models/outings';
import {useToday} from '../../../utils/hooks/clock';

const MOST_DOTS = 3;

interface Props {
  monday: CalendarDate;
  outings: Outing[];
}

/** Seven days with a dot for each session. The agenda says the same in words. */
export function WeekStrip({monday, outings}: Props) {
  const format = useFormat();
  const today = useToday();
  const days = Array.from({length: 7}, (_, offset) => plusDays(monday, offset));

  return (
    <View aria-hidden className="flex-row">
      {days.map(day => (
        <View key={day} className="flex-1 items-center gap-1">
          <Text
            variant="small"
            colour="ink-hint"
            centred
            maxFontSizeMultiplier={1.3}>
            {format.date(day, 'weekdayLetter')}
          </Text>
          <View
            className={clsx(
              'h-8 w-8 items-center justify-center rounded-full',
              day === today ? 'bg-lime' : 'bg-transparent',
            )}>
            <Text
              variant="title"
              colour={day === today ? 'on-hue' : 'ink'}
              centred
              maxFontSizeMultiplier={1.3}>
              {Number(day.slice(-2))}
            </Text>
          </View>
          <View className="h-2 flex-row gap-0.5">
            {outings
              .filter(outing => outing.date === day)
              .slice(0, MOST_DOTS)
              .map(({slot, party: [{activity}]}) => (
                <View
                  key={slot.id}
                  className="h-2 w-2 rounded-full"
                  style={{backgroundColor: hues[activityHue(activity.icon)]}}
                />
              ))}
          </View>
        </View>
      ))}
    </View>
  );
}
