import type {Plan} from '@douz/domain/contracts/catalogue';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Surface} from '../../../components/Surface/Surface';
import {Text} from '../../../components/Text/Text';
import {useFormat} from '../../../i18n/useFormat';
import {editDraft} from '../../../store/wizard';
import {useActivitiesAt} from '../../../utils/hooks/catalogue';
import {ActivityChips} from '../../facilities/plans/ActivityChips';
import {plansFor} from '../../facilities/plans/plans';
import {Rates} from '../../facilities/plans/Rates';
import {StepFrame, type StepProps} from '../StepFrame';
import {PlanOption} from './PlanOption';

export function PlanStep(props: StepProps) {
  const {draft, offer, plan: chosen} = props;
  const {t} = useTranslation();
  const format = useFormat();
  const {activities, shown} = useActivitiesAt(
    offer,
    chosen?.activityId ?? draft.activityId,
  );

  function chooseActivity(activityId?: string) {
    if (activityId !== shown?.id) {
      editDraft({activityId, planId: undefined});
    }
  }

  function choosePlan({id, slots, slotsPerWeek}: Plan) {
    // Plans often share their slots, so a longer plan keeps the week chosen.
    const slotIds = draft.slotIds
      .filter(slotId => slots.some(slot => slot.id === slotId))
      .slice(0, slotsPerWeek);
    editDraft({planId: id, slotIds});
  }

  return (
    <StepFrame
      {...props}
      heading={t('wizard.plan.heading')}
      hint={format.name(offer.names)}
      canContinue={chosen !== undefined}>
      <ActivityChips {...{activities, shown}} onChange={chooseActivity} />
      <View
        role="radiogroup"
        aria-label={t('wizard.steps.plan')}
        className="gap-2">
        {plansFor(offer.plans, shown).map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            selected={plan === chosen}
            onPress={() => choosePlan(plan)}
          />
        ))}
      </View>
      {chosen && (
        <Surface>
          <Text variant="title">{t('wizard.plan.rates')}</Text>
          <Rates bands={chosen.priceBands} />
        </Surface>
      )}
    </StepFrame>
  );
}
