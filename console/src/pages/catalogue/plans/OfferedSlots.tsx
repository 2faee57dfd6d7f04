import type {ManagedSlot} from '@douz/domain/contracts/managed-catalogue';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {FormPart} from '../parts/FormPart';
import {Pills} from '../parts/Pills';
import type {PlanForm} from './usePlanForm';

export function OfferedSlots({
  form,
  slots,
}: {
  form: PlanForm;
  slots: readonly ManagedSlot[];
}) {
  const {t} = useTranslation();
  const words = useCatalogueWords();
  const {field} = useController({control: form.control, name: 'slotIds'});
  const weekdays = [...new Set(slots.map(slot => slot.weekday))];
  return (
    <FormPart
      title={t('catalogue.plans.offered')}
      hint={t(
        slots.length > 0
          ? 'catalogue.plans.offeredHint'
          : 'catalogue.plans.noSlotsYet',
      )}>
      <div className="flex flex-wrap gap-x-2 gap-y-3">
        {weekdays.map(weekday => (
          <div
            key={weekday}
            className="flex min-w-[5.5rem] flex-col gap-2 text-center">
            <span className="text-ink-soft">{words.day(weekday)}</span>
            <Pills
              label={words.day(weekday)}
              options={slots
                .filter(slot => slot.weekday === weekday)
                .map(({id, start}) => ({value: id, label: start}))}
              value={field.value}
              onChange={field.onChange}
            />
          </div>
        ))}
      </div>
    </FormPart>
  );
}
