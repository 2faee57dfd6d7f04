import type {Plan} from '@douz/domain/contracts/catalogue';
import {byWeekOrder, seatsLeft} from '@douz/domain/rules/slots';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CheckboxGroupField} from '../../../components/Field/CheckboxGroupField';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import type {RegistrationControl} from './useRegistrationForm';

export function SlotsField({
  control,
  plan,
}: {
  control: RegistrationControl;
  plan: Plan;
}) {
  const {t} = useTranslation();
  const words = useCatalogueWords();
  const chosen = useWatch({control, name: 'slotIds'}) ?? [];
  const isComplete = chosen.length >= plan.slotsPerWeek;
  const options = [...plan.slots].sort(byWeekOrder).map(slot => {
    const count = seatsLeft(slot);
    return {
      value: slot.id,
      label: words.slot(slot),
      detail:
        count > 0
          ? t('counter.register.seatsLeft', {count})
          : t('counter.register.full'),
      isDisabled: !chosen.includes(slot.id) && (count === 0 || isComplete),
    };
  });
  return (
    <CheckboxGroupField
      control={control}
      name="slotIds"
      label={t('counter.register.slotsChosen', {
        chosen: chosen.length,
        needed: plan.slotsPerWeek,
      })}
      options={options}
      className="col-span-full sm:[&>.grid]:grid-cols-2"
    />
  );
}
