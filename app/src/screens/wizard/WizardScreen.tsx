import {useTranslation} from 'react-i18next';
import {EmptyArt} from '../../assets/empty/EmptyArt';
import {Button} from '../../components/Button/Button';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {EmptyState} from '../../components/State/EmptyState';
import {QueryView} from '../../components/State/QueryView';
import type {Draft} from '../../models/draft';
import type {ScreenProps} from '../../navigation/params';
import {useWizard} from '../../store/wizard';
import {useFacilityOffer} from '../../utils/hooks/catalogue';
import {MethodStep} from './MethodStep';
import {PeopleStep} from './people/PeopleStep';
import {PlanStep} from './plan/PlanStep';
import {SlotsStep} from './slots/SlotsStep';
import {SummaryStep} from './summary/SummaryStep';

function CurrentStep({draft}: {draft: Draft}) {
  const {t} = useTranslation();
  const query = useFacilityOffer(draft.facilityId);
  const offer = query.data;
  if (!offer) {
    return (
      <ScrollScreen title={t('wizard.title')}>
        <QueryView query={query} />
      </ScrollScreen>
    );
  }

  const plan = offer.plans.find(({id}) => id === draft.planId);
  const props = {draft, offer, plan};
  if (draft.step === 'method') {
    return <MethodStep {...props} />;
  }
  if (draft.step === 'summary') {
    return <SummaryStep {...props} />;
  }
  if (draft.step === 'people' && plan) {
    return <PeopleStep {...props} plan={plan} />;
  }
  if (draft.step === 'slots' && plan) {
    return <SlotsStep {...props} plan={plan} />;
  }
  // A saved draft starts again here if its plan has been withdrawn.
  return <PlanStep {...props} draft={{...draft, step: 'plan'}} />;
}

export function WizardScreen({navigation}: ScreenProps<'Wizard'>) {
  const {t} = useTranslation();
  const draft = useWizard(wizard => wizard.draft);
  return draft ? (
    <CurrentStep draft={draft} />
  ) : (
    <ScrollScreen title={t('wizard.title')}>
      <EmptyState art={<EmptyArt name="search" />} title={t('wizard.noDraft')}>
        <Button
          label={t('subscription.findFacility')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Facilities'})}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
