import type {Facility} from '@douz/domain/contracts/catalogue';
import CalendarRemove from 'iconsax-react-native/dist/esm/CalendarRemove';
import Call from 'iconsax-react-native/dist/esm/Call';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button/IconButton';
import {Notice} from '../../../components/Notice/Notice';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {useToday} from '../../../utils/hooks/clock';
import {useOpenLink} from '../../../utils/hooks/links';
import {OpeningStatus} from '../OpeningStatus';

export function FacilityIntro({facility}: {facility: Facility}) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openLink = useOpenLink();
  const {names, address, cityNames, phone, closures} = facility;
  const place = address ? [address, cityNames] : [cityNames];

  return (
    <>
      <View className="gap-2">
        <View className="flex-row items-start gap-3">
          <View className="flex-1 gap-1">
            <Text variant="heading">{format.name(names)}</Text>
            <Text colour="ink-soft">{format.list(place.map(format.name))}</Text>
          </View>
          {phone ? (
            <IconButton
              glyph={Call}
              label={t('facilities.call', {phone: format.phone(phone)})}
              onPress={() => openLink(`tel:${phone}`)}
            />
          ) : null}
        </View>
        <OpeningStatus facility={facility} />
      </View>
      {closures
        .filter(closure => closure.endDate >= today)
        .map(({id, startDate, endDate, reasons}) => (
          <Notice
            key={id}
            tone="warning"
            glyph={CalendarRemove}
            title={
              startDate === endDate
                ? t('facilities.closedOn', {date: format.date(startDate)})
                : t('facilities.closedBetween', {
                    start: format.date(startDate, 'dayAndMonth'),
                    end: format.date(endDate),
                  })
            }
            message={format.name(reasons)}
          />
        ))}
    </>
  );
}
