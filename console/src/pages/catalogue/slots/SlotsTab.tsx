import {WEEK_FROM_MONDAY} from '@douz/domain/rules/calendar';
import {isLive} from '@douz/domain/rules/catalogue/faults';
import {Calendar} from 'iconsax-reactjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card/Card';
import {Chips} from '../../../components/Choice/Chips';
import {DialogButton} from '../../../components/Dialog/DialogButton';
import {TabIntro} from '../../../components/Tabs/TabIntro';
import {useFormat} from '../../../i18n/useFormat';
import {NoneYet} from '../parts/NoneYet';
import type {FacilityProps} from '../parts/props';
import {useArchiveFilter} from '../parts/useArchiveFilter';
import {SlotDialog} from './SlotDialog';
import type {SlotErrand} from './useSlotForm';
import {WeekdaySlots} from './WeekdaySlots';

export function SlotsTab({facility, activities}: FacilityProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const [chosenId, choose] = useState<string>();
  const [editing, edit] = useState<SlotErrand>();

  const withSlots = [
    ...facility.slots,
    ...facility.plans.filter(plan => isLive(plan) && plan.slotsPerWeek > 0),
  ];
  const taught = activities.filter(({id}) =>
    withSlots.some(each => each.activityId === id),
  );
  const activity = taught.find(({id}) => id === chosenId) ?? taught[0];
  const {shown, archiveToggle} = useArchiveFilter(
    facility.slots.filter(slot => slot.activityId === activity?.id),
  );

  if (!activity || facility.openingHours.length === 0) {
    return <NoneYet glyph={Calendar} subject="slots" />;
  }
  return (
    <>
      <TabIntro text={t('catalogue.slots.intro')}>
        {archiveToggle}
        <DialogButton label={t('catalogue.slots.add')}>
          {close => (
            <SlotDialog
              facility={facility}
              activity={activity}
              onClose={close}
            />
          )}
        </DialogButton>
      </TabIntro>
      <Card>
        <Chips
          label={t('catalogue.plans.activity')}
          options={taught.map(({id, names}) => ({
            value: id,
            label: format.name(names),
          }))}
          value={activity.id}
          onChange={choose}
        />
        <div className="grid gap-x-2 gap-y-5 xl:grid-cols-7 xl:grid-rows-[auto_1fr] xl:gap-y-2">
          {WEEK_FROM_MONDAY.map(weekday => (
            <WeekdaySlots
              key={weekday}
              weekday={weekday}
              openingHours={facility.openingHours}
              slots={shown.filter(slot => slot.weekday === weekday)}
              onEdit={edit}
            />
          ))}
        </div>
      </Card>
      {editing && (
        <SlotDialog
          facility={facility}
          activity={activity}
          {...editing}
          onClose={() => edit(undefined)}
        />
      )}
    </>
  );
}
