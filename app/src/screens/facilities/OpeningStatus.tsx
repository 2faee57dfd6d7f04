import type {Facility} from '@douz/domain/contracts/catalogue';
import {closureOn, presentHours} from '@douz/domain/rules/opening';
import {wallClockAt} from '@douz/domain/rules/time';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../components/Badge/Badge';
import {Text} from '../../components/Text/Text';
import {useFormat} from '../../i18n/useFormat';
import {nextOpening} from '../../models/nextOpening';
import {useNow, useZone} from '../../utils/hooks/clock';

/** Whether a facility is open now, and when that changes. */
export function OpeningStatus({facility}: {facility: Facility}) {
  const {t} = useTranslation();
  const format = useFormat();
  const clock = wallClockAt(useNow(), useZone());
  const hours = presentHours(facility, clock);
  const closure = closureOn(facility.closures, clock.date);

  function nextChange() {
    if (hours) {
      return t('facilities.closesAt', {time: hours.close});
    }
    if (closure) {
      const date = format.date(closure.endDate, 'dayAndMonth');
      return t('facilities.closedUntil', {date});
    }
    const next = nextOpening(facility, clock);
    if (!next) {
      return undefined;
    }
    const {time, days, weekday} = next;
    return days > 1
      ? t('facilities.opensOn', {time, weekday: format.weekday(weekday)})
      : t(days === 0 ? 'facilities.opensAt' : 'facilities.opensTomorrow', {
          time,
        });
  }

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {hours ? (
        <Badge tone="success" label={t('facilities.open')} />
      ) : (
        <Badge
          tone={closure ? 'warning' : 'neutral'}
          label={t('facilities.closed')}
        />
      )}
      <Text variant="small" colour="ink-soft">
        {nextChange()}
      </Text>
    </View>
  );
}
