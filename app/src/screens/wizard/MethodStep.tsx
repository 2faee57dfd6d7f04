import {collectorsFor} from '@douz/domain/rules/orders';
import ShieldTick from 'iconsax-react-native/dist/esm/ShieldTick';
import Timer1 from 'iconsax-react-native/dist/esm/Timer1';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {HeroCard} from '../../components/cards/HeroCard';
import {HeroFigure} from '../../components/cards/HeroFigure';
import {OptionPill} from '../../components/Choice/OptionPill';
import {Notice} from '../../components/Notice/Notice';
import {QueryView} from '../../components/State/QueryView';
import {useFormat} from '../../i18n/useFormat';
import {editDraft} from '../../store/wizard';
import {useNetwork} from '../../utils/hooks/network';
import {usePlaceOrder} from '../../utils/hooks/wizard';
import {PendingOrders} from '../payment/PendingOrders';
import {StepFrame, type StepProps} from './StepFrame';

export function MethodStep(props: StepProps) {
  const {draft} = props;
  const {t} = useTranslation();
  const amount = useFormat().amount(draft.agreedTotal);
  const network = useNetwork();
  const placeOrder = usePlaceOrder();

  const isFree = draft.agreedTotal === 0;
  const offered = collectorsFor(
    draft.agreedTotal,
    network.data?.processors ?? [],
  );
  // Nothing is chosen for the buyer, so a double tap on Continue orders nothing.
  const chosen = isFree
    ? 'counter'
    : offered.find(each => each === draft.collector);
  const texts = isFree ? 'wizard.free' : 'wizard.method';

  return (
    <StepFrame
      {...props}
      heading={t(`${texts}.heading`)}
      hint={t(`${texts}.hint`)}
      canContinue={chosen !== undefined}
      action={{
        label: isFree
          ? t('wizard.free.action')
          : t(`wizard.method.${chosen ?? 'cmi'}.action`, {amount}),
        onPress: () => chosen && placeOrder(draft, chosen),
      }}>
      {draft.setback === 'too_many_unpaid_orders' && <PendingOrders />}
      <HeroCard>
        <HeroFigure label={t('payment.toPay')} figure={amount} />
      </HeroCard>
      {!isFree && (
        <QueryView query={network}>
          {() => (
            <View
              role="radiogroup"
              aria-label={t('wizard.method.heading')}
              className="gap-2">
              {offered.map(collector => (
                <OptionPill
                  key={collector}
                  label={t(`payment.methods.${collector}`)}
                  detail={t(`wizard.method.${collector}.detail`)}
                  selected={collector === chosen}
                  onPress={() => editDraft({collector})}
                />
              ))}
            </View>
          )}
        </QueryView>
      )}
      {!isFree && chosen && (
        <Notice
          glyph={chosen === 'cmi' ? ShieldTick : Timer1}
          message={t(
            chosen === 'cmi' ? 'wizard.method.secure' : 'wizard.method.held',
          )}
        />
      )}
    </StepFrame>
  );
}
