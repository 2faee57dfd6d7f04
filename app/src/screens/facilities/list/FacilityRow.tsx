import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActivityThumb} from '../../../assets/activities/ActivityThumb';
import {Surface} from '../../../components/Surface/Surface';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import type {Listing} from '../../../models/directory';
import {useActivitiesAt} from '../../../utils/hooks/catalogue';
import {OpeningStatus} from '../OpeningStatus';

interface Props {
  listing: Listing;
  promotionId?: string;
  activityId?: string;
}

export const FacilityRow = memo(function Row({listing, ...wishes}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {facility, kilometres} = listing;
  const {shown} = useActivitiesAt(facility, wishes.activityId);

  return (
    <Surface
      testID="facility-row"
      onPress={() =>
        navigation.navigate('Facility', {facilityId: facility.id, ...wishes})
      }>
      <View className="flex-row items-center gap-3">
        <ActivityThumb icon={shown?.icon ?? 'other'} size={68} />
        <View className="flex-1 gap-1">
          <Text variant="title">{format.name(facility.names)}</Text>
          <View className="flex-row flex-wrap justify-between gap-x-3 pb-0.5">
            <Text variant="small" colour="ink-soft">
              {format.name(facility.cityNames)}
            </Text>
            {kilometres !== undefined && (
              <Text variant="small" weight="semibold">
                {t('facilities.distance', {
                  kilometres: format.number(
                    kilometres,
                    kilometres < 9.95 ? 1 : 0,
                  ),
                })}
              </Text>
            )}
          </View>
          <OpeningStatus facility={facility} />
        </View>
      </View>
    </Surface>
  );
});
