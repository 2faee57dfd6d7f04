import {MOST_RANGES_A_DAY} from '@douz/domain/contracts/catalogue-drafts';
import {AddCircle, Copy} from 'iconsax-reactjs';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button/IconButton';
import {Checkbox} from '../../../components/Choice/Checkbox';
import {TimeField} from '../../../components/Field/TimeField';
import {Cross} from '../../../components/Icon/marks';
import {ActionMenu} from '../../../components/Menu/ActionMenu';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import type {HoursForm} from './useHoursForm';

interface Props extends PropsWithChildren {
  weekday: number;
  hours: HoursForm;
}

export function WeekdayHours({weekday, hours, children}: Props) {
  const {t} = useTranslation();
  const day = useCatalogueWords().day(weekday);
  const ranges = hours.fieldsOn(weekday);
  const isOpen = ranges.length > 0;
  const time = {control: hours.form.control, hideLabel: true};
  const add = {
    label: t('catalogue.hours.addRange'),
    glyph: AddCircle,
    onAction: () => hours.addRange(weekday),
  };
  const copy = {
    label: t('catalogue.hours.copy'),
    glyph: Copy,
    onAction: () => hours.copyToWeek(weekday),
  };

  return (
    <div
      role="group"
      aria-label={day}
      className="grid grid-cols-[1fr_2.75rem] items-start gap-x-4 border-b border-hairline pt-2 first-of-type:pt-0 md:grid-cols-[9rem_19rem_1fr_2.75rem] md:pt-5">
      <Checkbox
        label={day}
        isSelected={isOpen}
        onChange={() =>
          isOpen ? hours.closeDay(weekday) : hours.openDay(weekday)
        }
        className="!min-h-12 font-semibold"
      />
      <div className="max-md:order-1 max-md:col-span-2">
        {!isOpen && (
          <p className="mb-5 flex items-center font-normal text-ink-hint md:min-h-12">
            {t('catalogue.hours.closed')}
          </p>
        )}
        {ranges.map(({id, index}) => (
          <div
            key={id}
            className="grid grid-cols-[1fr_auto_1fr_2.75rem] items-start gap-x-2">
            <TimeField
              {...time}
              name={`openingHours.${index}.open`}
              label={t('catalogue.hours.opens')}
            />
            <span aria-hidden className="pt-3.5 text-ink-hint">
              –
            </span>
            <TimeField
              {...time}
              name={`openingHours.${index}.close`}
              label={t('catalogue.hours.closes')}
            />
            {ranges.length > 1 && (
              <IconButton
                glyph={Cross}
                label={t('catalogue.hours.removeRange')}
                onPress={() => hours.removeRange(index)}
                className="mt-0.5"
              />
            )}
          </div>
        ))}
      </div>
      <div className="max-md:hidden">{children}</div>
      {isOpen && (
        <ActionMenu
          label={t('catalogue.actionsFor', {name: day})}
          actions={ranges.length < MOST_RANGES_A_DAY ? [add, copy] : [copy]}
        />
      )}
    </div>
  );
}
