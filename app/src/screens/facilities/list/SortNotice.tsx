import LocationSlash from 'iconsax-react-native/dist/esm/LocationSlash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../../components/Notice/Notice';
import {Text} from '../../../components/Text/Text';
import type {Position} from '../../../utils/hooks/location';

/** Says how the list is sorted and, when not by distance, how to change that. */
export function SortNotice({
  position,
  count,
}: {
  position: Position;
  count: number;
}) {
  const {t} = useTranslation();
  const status = position.outcome?.status ?? 'locating';
  return (
    <View className="gap-3 pb-3">
      {(status === 'denied' || status === 'unavailable') && (
        <Notice
          tone="sky"
          glyph={LocationSlash}
          message={t(`facilities.location.${status}`)}
          action={
            status === 'denied'
              ? {
                  label: t('facilities.location.settings'),
                  onPress: position.openSettings,
                }
              : {
                  label: t('facilities.location.locate'),
                  onPress: position.locate,
                }
          }
        />
      )}
      <View
        aria-live="polite"
        className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" colour="ink-soft">
          {t('facilities.count', {count})}
        </Text>
        {(status === 'found' || status === 'locating') && (
          <Text variant="small" colour="ink-soft">
            {t(`facilities.location.${status}`)}
          </Text>
        )}
      </View>
    </View>
  );
}
