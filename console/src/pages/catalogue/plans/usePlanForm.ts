import {planDraftSchema} from '@douz/domain/contracts/catalogue-drafts';
import type {
  ManagedFacility,
  ManagedPlan,
} from '@douz/domain/contracts/managed-catalogue';
import {isLive} from '@douz/domain/rules/catalogue/faults';
import {useEffect} from 'react';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';
import {OLDEST_AGE} from '../../../i18n/useCatalogueWords';
import {typedNames} from '../parts/NameFields';

export type PlanForm = ReturnType<typeof usePlanForm>;

/** A new plan starts with every slot of its activity, and a child's and an adult's band. */
export function usePlanForm({slots}: ManagedFacility, plan?: ManagedPlan) {
  const form = useSchemaForm(planDraftSchema, {
    activityId: plan?.activityId,
    names: typedNames(plan?.names),
    durationMonths: plan?.durationMonths ?? 1,
    slotsPerWeek: plan?.slotsPerWeek ?? 2,
    priceBands: plan?.priceBands ?? [
      {minAge: 0, maxAge: 17, price: undefined},
      {minAge: 18, maxAge: OLDEST_AGE, price: undefined},
    ],
    slotIds: slots
      .filter(slot => plan && slot.planIds.includes(plan.id))
      .map(slot => slot.id),
  });

  useEffect(
    () =>
      form.watch(({activityId}, {name}) => {
        if (name === 'activityId') {
          const own = slots.filter(
            slot => isLive(slot) && slot.activityId === activityId,
          );
          form.setValue(
            'slotIds',
            own.map(slot => slot.id),
          );
        }
      }).unsubscribe,
    [form, slots],
  );
  return form;
}
