import {Archive} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice/Notice';
import {Page} from '../../components/Page/Page';
import {Tabs} from '../../components/Tabs/Tabs';
import {useFormat} from '../../i18n/useFormat';
import {useMe} from '../../utils/hooks/session';
import {ClosuresTab} from './closures/ClosuresTab';
import {FacilityActions} from './facilities/FacilityActions';
import {OpeningSteps} from './facilities/OpeningSteps';
import {HoursTab} from './hours/HoursTab';
import type {FacilityProps} from './parts/props';
import {PlansTab} from './plans/PlansTab';
import {PromotionsTab} from './promotions/PromotionsTab';
import {SlotsTab} from './slots/SlotsTab';

export function FacilityPage(offer: FacilityProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const isAdmin = useMe().role === 'admin';
  const {facility} = offer;
  const {address, cityNames, phone} = facility;
  const whereabouts = [
    address && format.name(address),
    format.name(cityNames),
    phone && format.phone(phone),
  ];

  return (
    <Page
      title={format.name(facility.names)}
      description={whereabouts.filter(Boolean).map((part, index) => (
        <span key={index}>
          {index > 0 && ' · '}
          <bdi className="inline-block">{part}</bdi>
        </span>
      ))}
      back={isAdmin ? '/catalogue/network' : undefined}
      actions={<FacilityActions facility={facility} isAdmin={isAdmin} />}>
      {facility.archived ? (
        <Notice tone="warning" glyph={Archive}>
          {t('catalogue.facilities.isArchived')}
        </Notice>
      ) : (
        <OpeningSteps facility={facility} />
      )}
      <Tabs
        label={t('frame.sections.catalogue')}
        tabs={[
          {
            id: 'plans',
            label: t('catalogue.plans.tab'),
            content: <PlansTab {...offer} />,
          },
          {
            id: 'slots',
            label: t('catalogue.slots.tab'),
            content: <SlotsTab {...offer} />,
          },
          {
            id: 'hours',
            label: t('catalogue.hours.tab'),
            content: <HoursTab facility={facility} />,
          },
          {
            id: 'closures',
            label: t('catalogue.closures.tab'),
            content: <ClosuresTab facility={facility} />,
          },
          {
            id: 'promotions',
            label: t('catalogue.promotions.tab'),
            content: <PromotionsTab facilityId={facility.id} />,
          },
        ]}
      />
    </Page>
  );
}
