import {Ticket, Weight} from 'iconsax-reactjs';
import {useTranslation} from 'react-i18next';
import {ActivityPicture} from '../../../assets/ActivityPicture';
import {DialogButton} from '../../../components/Dialog/DialogButton';
import {TabIntro} from '../../../components/Tabs/TabIntro';
import {useFormat} from '../../../i18n/useFormat';
import {useMe} from '../../../utils/hooks/session';
import {ActivityDialog} from '../activities/ActivityDialog';
import {NoneYet} from '../parts/NoneYet';
import type {FacilityProps} from '../parts/props';
import {Tiles} from '../parts/Tile';
import {useArchiveFilter} from '../parts/useArchiveFilter';
import {PlanDialog} from './PlanDialog';
import {PlanTile} from './PlanTile';

export function PlansTab(offer: FacilityProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {role} = useMe();
  const {shown, archiveToggle} = useArchiveFilter(offer.facility.plans);
  const hasActivities = offer.activities.length > 0;
  const groups = offer.activities
    .map(activity => ({
      activity,
      plans: shown.filter(plan => plan.activityId === activity.id),
    }))
    .filter(({plans}) => plans.length > 0);

  return (
    <>
      <TabIntro text={t('catalogue.plans.intro')}>
        {archiveToggle}
        <div className="flex flex-wrap gap-2">
          {role === 'admin' && (
            <DialogButton
              variant={hasActivities ? 'secondary' : 'primary'}
              label={t('catalogue.activities.add')}>
              {close => <ActivityDialog onClose={close} />}
            </DialogButton>
          )}
          {hasActivities && (
            <DialogButton label={t('catalogue.plans.add')}>
              {close => <PlanDialog {...offer} onClose={close} />}
            </DialogButton>
          )}
        </div>
      </TabIntro>
      {groups.length === 0 && (
        <NoneYet
          glyph={hasActivities ? Ticket : Weight}
          subject={hasActivities ? 'plans' : 'activities'}
        />
      )}
      {groups.map(({activity, plans}) => (
        <section key={activity.id} className="mb-2 flex flex-col gap-3">
          <h2 className="flex items-center gap-3 text-section">
            <ActivityPicture icon={activity.icon} size={40} />
            {format.name(activity.names)}
          </h2>
          <Tiles>
            {plans.map(plan => (
              <PlanTile key={plan.id} {...offer} plan={plan} />
            ))}
          </Tiles>
        </section>
      ))}
    </>
  );
}
