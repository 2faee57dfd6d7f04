import type {Plan} from '@douz/domain/contracts/catalogue';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button/Button';
import {Notice} from '../../../components/Notice/Notice';
import {Rule} from '../../../components/Surface/Rule';
import {Surface} from '../../../components/Surface/Surface';
import {slotOptions, toggled} from '../../../models/eligibility';
import {editDraft} from '../../../store/wizard';
import {StepFrame, type StepProps} from '../StepFrame';
import {SlotRow} from './SlotRow';

export function SlotsStep(props: StepProps & {plan: Plan}) {
  const {draft, plan} = props;
  const {t} = useTranslation();
  const count = plan.slotsPerWeek;
  const options = slotOptions(plan, draft);
  const slotIds = options
    .filter(({state}) => state === 'chosen')
    .map(({slot}) => slot.id);
  const isSoldOut =
    options.filter(({state}) => state !== 'full').length < count;
  const isPartyTooLarge =
    draft.fullSlotIds.length > 0 && draft.beneficiaryIds.length > 1;

  function toggle(id: string) {
    const replaces = count === 1 && !slotIds.includes(id);
    editDraft({slotIds: replaces ? [id] : toggled(slotIds, id)});
  }

  return (
    <StepFrame
      {...props}
      heading={t('wizard.slots.heading', {count})}
      hint={t('wizard.slots.hint')}
      tally={t('wizard.slots.tally', {chosen: slotIds.length, total: count})}
      canContinue={slotIds.length === count}
      outcome={{slotIds}}>
      {isSoldOut && (
        <Notice tone="warning" message={t('wizard.slots.soldOut')} />
      )}
      {options.length > 0 && (
        <Surface role="group" aria-label={t('wizard.steps.slots')}>
          <View className="-my-2 gap-1">
            {options.map((option, index) => (
              <Fragment key={option.slot.id}>
                {index > 0 && <Rule />}
                <SlotRow {...option} onPress={() => toggle(option.slot.id)} />
              </Fragment>
            ))}
          </View>
        </Surface>
      )}
      {isPartyTooLarge && (
        <Button
          variant="text"
          label={t('wizard.slots.fewerPeople')}
          onPress={() => editDraft({step: 'people', setback: undefined})}
        />
      )}
    </StepFrame>
  );
}
