import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Navigate, useNavigate} from 'react-router';
import {Page} from '../../components/Page/Page';
import {Tabs} from '../../components/Tabs/Tabs';
import {chooseFacility, usePreferences} from '../../store/preferences';
import {useMe} from '../../utils/hooks/session';
import {ActivitiesTab} from './activities/ActivitiesTab';
import {FacilityList} from './facilities/FacilityList';
import {PromotionsTab} from './promotions/PromotionsTab';

export function NetworkPage() {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const {role} = useMe();

  // This page is "All facilities". Choosing one, here or in the frame, opens it.
  useEffect(() => {
    chooseFacility(null);
    return usePreferences.subscribe(({facilityId}) => {
      if (facilityId) {
        void navigate('/catalogue');
      }
    });
  }, [navigate]);

  if (role !== 'admin') {
    return <Navigate replace to="/catalogue" />;
  }
  return (
    <Page
      title={t('frame.sections.catalogue')}
      description={t('catalogue.description')}>
      <Tabs
        label={t('frame.sections.catalogue')}
        tabs={[
          {
            id: 'facilities',
            label: t('catalogue.facilities.tab'),
            content: <FacilityList />,
          },
          {
            id: 'activities',
            label: t('catalogue.activities.tab'),
            content: <ActivitiesTab />,
          },
          {
            id: 'promotions',
            label: t('catalogue.promotions.tab'),
            content: <PromotionsTab />,
          },
        ]}
      />
    </Page>
  );
}
