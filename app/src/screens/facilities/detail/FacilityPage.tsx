import type {Facility, FacilityOffer} from '@douz/domain/contracts/catalogue';
import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {OnlineButton} from '../../../components/Button/OnlineButton';
import {Notice} from '../../../components/Notice/Notice';
import {Section} from '../../../components/Screen/Section';
import {QueryView} from '../../../components/State/QueryView';
import {useFormat} from '../../../i18n/useFormat';
import {useActivitiesAt} from '../../../utils/hooks/catalogue';
import {useOnline} from '../../../utils/hooks/connection';
import {useStartWizard} from '../../../utils/hooks/wizard';
import {ActivityChips} from '../plans/ActivityChips';
import {PlanCard} from '../plans/PlanCard';
import {plansFor} from '../plans/plans';
import {ArtScreen} from './ArtScreen';
import {FacilityIntro} from './FacilityIntro';
import {FacilityPromotions} from './FacilityPromotions';
import {WeeklyHours} from './WeeklyHours';

interface Props {
  facility: Facility;
  offer: UseQueryResult<FacilityOffer>;
  wishes: {promotionId?: string; activityId?: string};
}

export function FacilityPage({facility, offer, wishes}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useOnline();
  const wizard = useStartWizard();
  const [activityId, setActivityId] = useState(wishes.activityId);
  const [promotionId, setPromotionId] = useState(wishes.promotionId);
  const {activities, shown} = useActivitiesAt(facility, activityId);

  const register = (planId?: string) =>
    wizard.register({facilityId: facility.id, activityId, planId, promotionId});

  return (
    <ArtScreen
      title={format.name(facility.names)}
      icon={shown?.icon ?? 'other'}
      onRefresh={offer.refetch}
      footer={
        <OnlineButton
          label={t('facilities.register')}
          offlineReason={t('wizard.offline')}
          disabled={!offer.data?.plans.length}
          onPress={() => register()}
        />
      }>
      <FacilityIntro facility={facility} />
      <FacilityPromotions
        facilityId={facility.id}
        selectedId={promotionId}
        onSelect={setPromotionId}
      />
      <Section title={t('facilities.plans')}>
        <ActivityChips {...{activities, shown}} onChange={setActivityId} />
        {!isOnline && !offer.data ? (
          <Notice message={t('facilities.plansOffline')} />
        ) : (
          <QueryView query={offer}>
            {({plans}) =>
              plans.length === 0 ? (
                <Notice message={t('facilities.noPlans')} />
              ) : (
                plansFor(plans, shown).map(plan => (
                  <PlanCard
                    key={plan.id}
                    plan={plan}
                    onPress={isOnline ? () => register(plan.id) : undefined}
                  />
                ))
              )
            }
          </QueryView>
        )}
      </Section>
      <Section title={t('facilities.hours')}>
        <WeeklyHours hours={facility.openingHours} />
      </Section>
    </ArtScreen>
  );
}
