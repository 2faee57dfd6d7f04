import {fromDeviceDate, toDeviceDate} from '@douz/domain/rules/calendar';
import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button/Button';
import {Text} from '../../components/Text/Text';
import {useLanguage} from '../../i18n/useLanguage';
import {useTheme} from '../../theme/useTheme';
import type {DateDialogProps} from '../views';

/** In a plain modal, since a bottom sheet would take the wheels' drags. */
export function IosDateDialog({
  label,
  value,
  earliest,
  latest,
  onPick,
  onCancel,
}: DateDialogProps) {
  const {t} = useTranslation();
  const {language, direction} = useLanguage();
  const {scheme} = useTheme();
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View
        className="flex-1 bg-scrim"
        style={{direction}}
        onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} className="flex-1" onPress={onCancel} />
        <View
          className="column rounded-t-3xl bg-sheet px-5 pt-5"
          style={{paddingBottom: insets.bottom + 8}}>
          <Text variant="heading" centred>
            {label}
          </Text>
          <View className="items-center py-2">
            <DateTimePicker
              mode="date"
              display="spinner"
              locale={`${language}-MA`}
              themeVariant={scheme}
              value={toDeviceDate(shown)}
              minimumDate={toDeviceDate(earliest)}
              maximumDate={toDeviceDate(latest)}
              onValueChange={(_event, date) => setShown(fromDeviceDate(date))}
            />
          </View>
          <Button label={t('common.done')} onPress={() => onPick(shown)} />
          <Button
            label={t('common.cancel')}
            variant="text"
            onPress={onCancel}
          />
        </View>
      </View>
    </Modal>
  );
}
