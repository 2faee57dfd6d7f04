import type {Plan} from '@douz/domain/contracts/catalogue';
import {onSiteRegistrationSchema} from '@douz/domain/contracts/counter';
import {orNone} from '@douz/domain/contracts/or-none';
import {phoneSchema, promoCodeSchema} from '@douz/domain/contracts/typed';
import {readablePhone} from '@douz/domain/text/phone';
import {useEffect} from 'react';
import * as z from 'zod';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';
import {useHandover} from '../../../navigation/handover';

const formSchema = onSiteRegistrationSchema.extend({
  planId: z.string('required'),
  phone: orNone(phoneSchema),
  promoCode: orNone(promoCodeSchema),
});

export type RegistrationControl = ReturnType<
  typeof useRegistrationForm
>['control'];

export function useRegistrationForm(plans: readonly Plan[]) {
  const {person, choice} = useHandover();
  const plan =
    plans.length === 1 ? plans[0] : plans.find(({id}) => id === choice?.planId);
  const form = useSchemaForm(formSchema, {
    memberId: person?.id,
    fullName: person?.fullName ?? '',
    birthDate: person?.birthDate ?? '',
    phone: readablePhone(person?.phone ?? ''),
    planId: plan?.id,
    slotIds:
      choice?.slotIds.filter(id => plan?.slots.some(slot => slot.id === id)) ??
      [],
    promoCode: '',
  });

  const {watch, setValue} = form;
  useEffect(() => {
    const watching = watch(
      (_values, {name}) => name === 'planId' && setValue('slotIds', []),
    );
    return watching.unsubscribe;
  }, [watch, setValue]);
  return form;
}
