import type {
  ManagedFacility,
  ManagedSlot,
} from '@douz/domain/contracts/managed-catalogue';
import {WEEK_FROM_MONDAY} from '@douz/domain/rules/calendar';
import {useTranslation} from 'react-i18next';
import {CheckboxGroupField} from '../../../components/Field/CheckboxGroupField';
import {SelectField} from '../../../components/Field/SelectField';
import {TimeField} from '../../../components/Field/TimeField';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import type {SlotForm} from './useSlotForm';

interface Props {
  form: SlotForm;
  facility: ManagedFacility;
  slot?: ManagedSlot;
}

/** When a slot runs. Each day shows its opening hours. */
export function SlotTimes({form: {control}, facility, slot}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useCatalogueWords();
  const days = WEEK_FROM_MONDAY.map(weekday => {
    const hours = words.hoursOn(facility.openingHours, weekday);
    return {
      value: weekday,
      label: words.day(weekday),
      detail: format.list(hours) || t('catalogue.hours.closed'),
      isDisabled: hours.length === 0,
    };
  });
  const term = {control, isDisabled: slot?.sold};
  return (
    <>
      {slot ? (
        <SelectField
          {...term}
          name="weekday"
          label={t('catalogue.slots.day')}
          options={days}
        />
      ) : (
        <CheckboxGroupField
          control={control}
          name="weekdays"
          label={t('catalogue.slots.days')}
          options={days}
        />
      )}
      <div className="grid grid-cols-2 gap-x-3">
        <TimeField
          {...term}
          autoFocus={!slot}
          name="start"
          label={t('catalogue.slots.start')}
        />
        <TimeField {...term} name="end" label={t('catalogue.slots.end')} />
      </div>
    </>
  );
}
