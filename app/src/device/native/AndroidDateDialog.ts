import {fromDeviceDate, toDeviceDate} from '@douz/domain/rules/calendar';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateDialogProps} from '../views';

export function AndroidDateDialog({
  value,
  earliest,
  latest,
  onPick,
  onCancel,
}: DateDialogProps) {
  const {t} = useTranslation();

  // Opened once: opening it at each render would undo the member's scrolling.
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      display: 'spinner',
      value: toDeviceDate(value),
      // Without a minimum, Android stops at 1970.
      minimumDate: toDeviceDate(earliest),
      maximumDate: toDeviceDate(latest),
      positiveButton: {label: t('common.done')},
      negativeButton: {label: t('common.cancel')},
      onValueChange: (_event, date) => onPick(fromDeviceDate(date)),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    open();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
