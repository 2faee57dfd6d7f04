import type {OnSiteRegistration} from '@douz/domain/contracts/counter';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {KeyHint} from '../../../components/Button/KeyHint';
import {Card} from '../../../components/Card/Card';
import {TextField} from '../../../components/Field/TextField';
import {Form} from '../../../components/Form/Form';
import {LeaveGuard} from '../../../components/Form/LeaveGuard';
import {SubmitButton} from '../../../components/Form/SubmitButton';
import {SaleDialog} from '../../../components/Sale/SaleDialog';
import {PurchaseLine} from '../../../components/Subscription/PurchaseLine';
import {usePriceSale, type PlanOnSale} from '../../../utils/hooks/counter';
import {Rates} from './Rates';
import {RegistrationFields} from './RegistrationFields';
import {useRegistrationForm} from './useRegistrationForm';

export function RegistrationDesk({
  plans,
  onDone,
}: {
  plans: readonly PlanOnSale[];
  onDone: () => void;
}) {
  const {t} = useTranslation();
  const form = useRegistrationForm(plans);
  const {control, formState} = form;
  const pricing = usePriceSale();
  const planId = useWatch({control, name: 'planId'});
  const plan = plans.find(({id}) => id === planId);

  async function price(request: OnSiteRegistration) {
    if (plan && request.slotIds.length !== plan.slotsPerWeek) {
      const message = t('counter.register.chooseSlots', {
        count: plan.slotsPerWeek,
      });
      form.setError('slotIds', {type: 'server', message}, {shouldFocus: true});
    } else {
      await pricing.mutateAsync(request);
    }
  }

  return (
    <>
      <Form
        form={form}
        onSubmit={price}
        fieldByCode={{no_rate: 'birthDate', already_subscribed: 'planId'}}
        className="grid items-start gap-x-4 md:grid-cols-5">
        <Card
          title={t('counter.register.title')}
          className="mb-4 md:col-span-3">
          <RegistrationFields control={control} plans={plans} chosen={plan} />
        </Card>
        <Card
          title={t('counter.register.price')}
          className="md:sticky md:top-4 md:col-span-2">
          {plan ? (
            <>
              <PurchaseLine activity={plan.activity} plan={plan} />
              <Rates control={control} plan={plan} />
            </>
          ) : (
            <p className="font-normal text-ink-soft">
              {t('counter.register.priceHint')}
            </p>
          )}
          <div className="flex flex-col">
            <TextField
              control={control}
              name="promoCode"
              dir="ltr"
              label={t('counter.sale.promoCode')}
            />
            <SubmitButton className="min-h-12">
              {t('counter.sale.continue')}
              <KeyHint>{t('counter.keys.enter')}</KeyHint>
            </SubmitButton>
          </div>
        </Card>
      </Form>
      {pricing.data && (
        <SaleDialog
          priced={pricing.data}
          onCancel={pricing.reset}
          onDone={onDone}
        />
      )}
      <LeaveGuard when={formState.isDirty} />
    </>
  );
}
