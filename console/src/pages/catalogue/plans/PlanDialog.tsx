import {planDurations} from '@douz/domain/contracts/catalogue';
import type {PlanDraft} from '@douz/domain/contracts/catalogue-drafts';
import type {ManagedPlan} from '@douz/domain/contracts/managed-catalogue';
import {MOST_SLOTS_PER_WEEK} from '@douz/domain/contracts/orders';
import {isLive} from '@douz/domain/rules/catalogue/faults';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../../components/Field/SelectField';
import {FormDialog} from '../../../components/Form/FormDialog';
import {Notice} from '../../../components/Notice/Notice';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import {cataloguePaths} from '../../../routes/catalogue';
import {useSaveDraft} from '../../../utils/hooks/catalogue';
import {NameFields} from '../parts/NameFields';
import type {FacilityProps} from '../parts/props';
import {BandsEditor} from './BandsEditor';
import {OfferedSlots} from './OfferedSlots';
import {usePlanForm} from './usePlanForm';

const WEEKLY_COUNTS = Array.from(
  {length: MOST_SLOTS_PER_WEEK + 1},
  (_, count) => count,
);

interface Props extends FacilityProps {
  plan?: ManagedPlan;
  onClose: () => void;
}

export function PlanDialog({facility, activities, plan, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useCatalogueWords();
  const save = useSaveDraft<PlanDraft>(
    cataloguePaths.plans(facility.id),
    plan?.id,
  );
  const form = usePlanForm(facility, plan);
  const {control} = form;
  const [activityId, slotsPerWeek] = useWatch({
    control,
    name: ['activityId', 'slotsPerWeek'],
  });
  const term = {control, isDisabled: plan?.sold};

  return (
    <FormDialog
      wide
      title={t(plan ? 'catalogue.plans.edit' : 'catalogue.plans.add')}
      form={form}
      onSubmit={draft =>
        save.mutateAsync(
          draft.slotsPerWeek > 0 ? draft : {...draft, slotIds: []},
        )
      }
      onClose={onClose}>
      {plan?.sold && (
        <Notice className="mb-3">{t('catalogue.plans.sold')}</Notice>
      )}
      <NameFields
        autoFocus
        control={control}
        name="names"
        label={t('catalogue.name')}
      />
      <div className="grid gap-x-3 gap-y-1 sm:grid-cols-3">
        <SelectField
          {...term}
          name="activityId"
          label={t('catalogue.plans.activity')}
          options={activities.map(({id, names}) => ({
            value: id,
            label: format.name(names),
          }))}
        />
        <SelectField
          {...term}
          name="durationMonths"
          label={t('catalogue.plans.duration')}
          options={planDurations.map(value => ({
            value,
            label: words.duration(value),
          }))}
        />
        <SelectField
          {...term}
          name="slotsPerWeek"
          label={t('catalogue.plans.rhythm')}
          options={WEEKLY_COUNTS.map(value => ({
            value,
            label: value > 0 ? format.number(value) : words.rhythm(0),
          }))}
        />
      </div>
      <BandsEditor form={form} />
      {activityId && slotsPerWeek > 0 && (
        <OfferedSlots
          form={form}
          slots={facility.slots.filter(
            slot => isLive(slot) && slot.activityId === activityId,
          )}
        />
      )}
    </FormDialog>
  );
}
