import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button/Button';
import {CheckboxRow} from '../../../components/Choice/CheckboxRow';
import {QueryView} from '../../../components/State/QueryView';
import {basketOf} from '../../../models/draft';
import {hasRemedy} from '../../../models/setbacks';
import {editDraft, noteFailure} from '../../../store/wizard';
import {useQuote} from '../../../utils/hooks/orders';
import {PendingOrders} from '../../payment/PendingOrders';
import {StepFrame, type StepProps} from '../StepFrame';
import {ChosenPlan} from './ChosenPlan';
import {PromoCode} from './PromoCode';
import {QuoteCard} from './QuoteCard';
import {usePromoCodeForm} from './usePromoCodeForm';

export function SummaryStep(props: StepProps) {
  const {draft, offer, plan} = props;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useQuote(basketOf(draft));
  const {error} = query;
  const quoted =
    hasRemedy(error) || query.isPlaceholderData ? undefined : query.data;
  const promoForm = usePromoCodeForm(draft, quoted?.total);

  useEffect(() => {
    if (hasRemedy(error)) {
      noteFailure(error);
    }
  }, [error]);

  return (
    <StepFrame
      {...props}
      heading={t('wizard.summary.heading')}
      hint={t('wizard.summary.hint')}
      consent={
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <CheckboxRow
              label={t('wizard.summary.terms')}
              checked={draft.termsAccepted}
              onPress={() => editDraft({termsAccepted: !draft.termsAccepted})}
            />
          </View>
          <Button
            compact
            variant="text"
            className="min-w-11"
            label={t('wizard.summary.read')}
            aria-label={t('wizard.summary.readTerms')}
            onPress={() => navigation.navigate('Terms')}
          />
        </View>
      }
      canContinue={
        promoForm.isTyped || (quoted !== undefined && draft.termsAccepted)
      }
      // A code that is typed and not applied would be lost, and the full price paid.
      action={
        promoForm.isTyped
          ? {label: t('wizard.promo.applyCode'), onPress: promoForm.apply}
          : undefined
      }
      outcome={quoted && {agreedTotal: quoted.total, collector: undefined}}>
      {draft.setback === 'already_renewed' && <PendingOrders />}
      {hasRemedy(error) ? (
        // Only a renewal stays here when refused: it has no earlier step.
        <Button
          variant="secondary"
          label={t('wizard.summary.otherPlans')}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('Facility', {facilityId: offer.id}),
            )
          }
        />
      ) : (
        <QueryView query={query}>
          {quote => (
            <>
              {plan && <ChosenPlan {...{offer, plan, quote}} />}
              <QuoteCard {...{plan, quote}} />
              <PromoCode applied={draft.promoCode} form={promoForm} />
            </>
          )}
        </QueryView>
      )}
    </StepFrame>
  );
}
