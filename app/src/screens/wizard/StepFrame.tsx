import type {FacilityOffer, Plan} from '@douz/domain/contracts/catalogue';
import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/Button/IconButton';
import {OnlineButton} from '../../components/Button/OnlineButton';
import {Glow} from '../../components/Glow/Glow';
import {Cross} from '../../components/Icon/marks';
import {Notice} from '../../components/Notice/Notice';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {useHardwareBack} from '../../components/Screen/useHardwareBack';
import {LiveText} from '../../components/Text/LiveText';
import {Text} from '../../components/Text/Text';
import {stepsOf, type Draft, type Step} from '../../models/draft';
import {useGoBack} from '../../navigation/useGoBack';
import {editDraft} from '../../store/wizard';
import {Stepper} from './Stepper';

export interface StepProps {
  draft: Draft;
  offer: FacilityOffer;
  plan: Plan | undefined;
}

interface Props extends StepProps, PropsWithChildren {
  heading: string;
  hint: string;
  /** A running count or total, over the button. */
  tally?: string;
  /** What must be ticked to go on. It stays in sight, beside the button. */
  consent?: ReactNode;
  canContinue: boolean;
  /** What going on to the next step adds to the draft. */
  outcome?: Partial<Draft>;
  /** A button in place of Continue. */
  action?: {label: string; onPress: () => unknown};
}

export function StepFrame({draft, plan, children, ...step}: Props) {
  const {t} = useTranslation();
  const leave = useGoBack();
  const steps = stepsOf(draft, plan);
  const place = steps.indexOf(draft.step);
  const previous = steps[place - 1];

  const goTo = (target: Step = draft.step, change?: Partial<Draft>) =>
    editDraft({...change, step: target, setback: undefined});
  const stepBack = () => goTo(previous);
  useHardwareBack(useIsFocused() && previous !== undefined, stepBack);

  return (
    <ScrollScreen
      title={t(
        draft.renewSubscriptionIds ? 'wizard.renewalTitle' : 'wizard.title',
      )}
      onBack={previous && stepBack}
      headerEnd={
        previous && (
          <IconButton
            glyph={Cross}
            label={t('wizard.finishLater')}
            onPress={leave}
          />
        )
      }
      backdrop={<Glow hue="lime" strength={0.3} />}
      pinned={<Stepper steps={steps} current={draft.step} />}
      footer={
        <>
          {step.tally ? <LiveText>{step.tally}</LiveText> : null}
          {step.consent}
          <OnlineButton
            label={t('common.continue')}
            offlineReason={t(
              draft.step === 'method' ? 'payment.offline' : 'wizard.offline',
            )}
            disabled={!step.canContinue}
            onPress={() => goTo(steps[place + 1], step.outcome)}
            {...step.action}
          />
        </>
      }>
      <View className="gap-1">
        <Text variant="heading" aria-level={2}>
          {step.heading}
        </Text>
        <Text colour="ink-soft">{step.hint}</Text>
      </View>
      {draft.setback && (
        <Notice tone="danger" message={t(`errors.${draft.setback}`)} />
      )}
      {children}
    </ScrollScreen>
  );
}
