import {promoCodeSchema} from '@douz/domain/contracts/typed';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {basketOf, type Draft} from '../../../models/draft';
import {editDraft} from '../../../store/wizard';
import {useErrorText} from '../../../utils/hooks/errors';
import {useTrialQuote} from '../../../utils/hooks/orders';

const formSchema = z.object({promoCode: promoCodeSchema});

/** Tries a typed code on the server, and puts it in the draft only if it helps. */
export function usePromoCodeForm(draft: Draft, total = Infinity) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const {mutateAsync: quote} = useTrialQuote();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {promoCode: ''},
  });
  const refuse = (message: string) =>
    form.setError('promoCode', {type: 'server', message}, {shouldFocus: true});

  const apply = form.handleSubmit(async ({promoCode}) => {
    try {
      const withCode = await quote({...basketOf(draft), promoCode});
      // An order takes one promotion, and a code must not cost the buyer a better one.
      if (withCode.total > total) {
        refuse(t('wizard.promo.worse'));
      } else {
        editDraft({promoCode, setback: undefined});
        form.reset();
      }
    } catch (error) {
      refuse(errorText(error));
    }
  });

  return {
    control: form.control,
    isTyped: form.formState.isDirty,
    apply: () => apply(),
  };
}
