import {onSiteRenewalSchema} from '@douz/domain/contracts/counter';
import type {Subscription} from '@douz/domain/contracts/subscriptions';
import {orNone} from '@douz/domain/contracts/or-none';
import {promoCodeSchema} from '@douz/domain/contracts/typed';
import type {Renewal} from '@douz/domain/rules/renewal';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components/Field/TextField';
import {FormDialog} from '../../../components/Form/FormDialog';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';
import {Notice} from '../../../components/Notice/Notice';
import {SaleDialog} from '../../../components/Sale/SaleDialog';
import {PurchaseLine} from '../../../components/Subscription/PurchaseLine';
import {TermFacts} from '../../../components/Subscription/TermFacts';
import {usePriceSale} from '../../../utils/hooks/counter';

export type OpenRenewal = Extract<Renewal, {state: 'open'}>;

const formSchema = onSiteRenewalSchema.extend({
  promoCode: orNone(promoCodeSchema),
});

interface Props {
  subscription: Subscription;
  renewal: OpenRenewal;
  onClose: () => void;
}

export function RenewalDialog({subscription, renewal, onClose}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm(formSchema, {
    subscriptionId: subscription.id,
    promoCode: '',
  });
  const pricing = usePriceSale();
  if (pricing.data) {
    return (
      <SaleDialog
        priced={pricing.data}
        onCancel={pricing.reset}
        onDone={onClose}
      />
    );
  }
  return (
    <FormDialog
      staysOpen
      title={t('counter.renew.title')}
      submitLabel={t('counter.sale.continue')}
      form={form}
      onSubmit={request => pricing.mutateAsync(request)}
      onClose={onClose}
      className="flex flex-col gap-4">
      <PurchaseLine {...subscription} />
      <TermFacts term={{...subscription, ...renewal.period}} />
      {renewal.daysGone > 0 && (
        <Notice
          tone="warning"
          title={t('counter.renew.daysGone', {count: renewal.daysGone})}>
          {t('counter.renew.daysGoneHint')}
        </Notice>
      )}
      <TextField
        autoFocus
        control={form.control}
        name="promoCode"
        dir="ltr"
        label={t('counter.sale.promoCode')}
      />
    </FormDialog>
  );
}
