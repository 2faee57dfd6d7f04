import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/Field/DateField';
import {SelectField} from '../../../components/Field/SelectField';
import {TextField} from '../../../components/Field/TextField';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import type {PlanOnSale} from '../../../utils/hooks/counter';
import {SlotsField} from './SlotsField';
import type {RegistrationControl} from './useRegistrationForm';

interface Props {
  control: RegistrationControl;
  plans: readonly PlanOnSale[];
  chosen?: PlanOnSale;
}

export function RegistrationFields({control, plans, chosen}: Props) {
  const {t} = useTranslation();
  const {name, list} = useFormat();
  const {rhythm} = useCatalogueWords();
  const options = [...plans]
    .sort(
      (a, b) =>
        name(a.activity.names).localeCompare(name(b.activity.names)) ||
        a.durationMonths - b.durationMonths,
    )
    .map(plan => ({
      value: plan.id,
      label: list([name(plan.activity.names), name(plan.names)]),
      detail: rhythm(plan.slotsPerWeek),
    }));
  return (
    <div className="grid gap-x-4 gap-y-1 sm:grid-cols-2">
      <TextField
        autoFocus
        control={control}
        name="fullName"
        label={t('fields.fullName')}
        className="col-span-full"
      />
      <DateField
        control={control}
        name="birthDate"
        label={t('fields.birthDate')}
      />
      <TextField
        control={control}
        name="phone"
        type="tel"
        dir="ltr"
        label={t('counter.register.phone')}
      />
      <SelectField
        control={control}
        name="planId"
        label={t('counter.register.plan')}
        options={options}
        className="col-span-full"
      />
      {chosen && chosen.slotsPerWeek > 0 && (
        <SlotsField control={control} plan={chosen} />
      )}
    </div>
  );
}
