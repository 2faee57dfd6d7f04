import type {Plan} from '@douz/domain/contracts/catalogue';
import UserAdd from 'iconsax-react-native/dist/esm/UserAdd';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button/Button';
import {QueryView} from '../../../components/State/QueryView';
import {Rule} from '../../../components/Surface/Rule';
import {Surface} from '../../../components/Surface/Surface';
import {admissionOf, toggled} from '../../../models/eligibility';
import {editDraft} from '../../../store/wizard';
import {useBeneficiaries} from '../../../utils/hooks/beneficiaries';
import {useToday} from '../../../utils/hooks/clock';
import {useSubscriptions} from '../../../utils/hooks/subscriptions';
import {PendingOrders} from '../../payment/PendingOrders';
import {StepFrame, type StepProps} from '../StepFrame';
import {PersonRow} from './PersonRow';
import {useAddPerson} from './useAddPerson';

export function PeopleStep(props: StepProps & {plan: Plan}) {
  const {draft, plan} = props;
  const {t} = useTranslation();
  const today = useToday();
  const family = useBeneficiaries();
  const {data: subscriptions = []} = useSubscriptions();
  const addPerson = useAddPerson(draft, family.data);

  const people = (family.data ?? []).map(person => ({
    person,
    admission: admissionOf(
      person,
      {plan, slotIds: draft.slotIds},
      subscriptions,
      today,
    ),
  }));
  const beneficiaryIds = people
    .filter(({admission}) => admission.state === 'open')
    .map(({person}) => person.id)
    .filter(id => draft.beneficiaryIds.includes(id));
  const count = beneficiaryIds.length;

  // Another party may fit where the last one did not.
  const toggle = (id: string) =>
    editDraft({beneficiaryIds: toggled(beneficiaryIds, id), fullSlotIds: []});

  return (
    <StepFrame
      {...props}
      heading={t('wizard.people.heading')}
      hint={t('wizard.people.hint')}
      tally={count > 0 ? t('wizard.people.tally', {count}) : undefined}
      canContinue={count > 0}
      outcome={{beneficiaryIds}}>
      <QueryView query={family}>
        {() => (
          <Surface role="group" aria-label={t('wizard.steps.people')}>
            <View className="-my-1 gap-2">
              {people.map(({person, admission}, index) => (
                <Fragment key={person.id}>
                  {index > 0 && <Rule />}
                  <PersonRow
                    {...{person, admission}}
                    checked={beneficiaryIds.includes(person.id)}
                    onPress={() => toggle(person.id)}
                  />
                </Fragment>
              ))}
            </View>
          </Surface>
        )}
      </QueryView>
      <Button
        variant="outline"
        glyph={UserAdd}
        label={t('wizard.people.add')}
        onPress={addPerson}
      />
      {people.some(({admission}) => admission.state === 'unpaid') && (
        <PendingOrders />
      )}
    </StepFrame>
  );
}
