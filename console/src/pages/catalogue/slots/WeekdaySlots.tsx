import type {OpeningHours} from '@douz/domain/contracts/catalogue';
import type {ManagedSlot} from '@douz/domain/contracts/managed-catalogue';
import {Add} from 'iconsax-reactjs';
import {Button} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/Icon/Icon';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import {SlotTile} from './SlotTile';
import type {SlotErrand} from './useSlotForm';

interface Props {
  weekday: number;
  openingHours: readonly OpeningHours[];
  slots: readonly ManagedSlot[];
  onEdit: (errand: SlotErrand) => void;
}

/** A column of the timetable on a wide screen, a row on a narrow one. */
export function WeekdaySlots({weekday, openingHours, slots, onEdit}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useCatalogueWords();
  const hours = words.hoursOn(openingHours, weekday);
  return (
    <section className="grid min-w-0 gap-2 xl:row-span-2 xl:grid-rows-subgrid">
      <div className="border-b border-hairline px-1 pb-2">
        <h2 className="font-semibold">{words.day(weekday)}</h2>
        <p className="flex flex-wrap gap-x-2 text-small font-normal text-ink-hint">
          {hours.length > 0
            ? hours.map(range => <span key={range}>{range}</span>)
            : t('catalogue.hours.closed')}
        </p>
      </div>
      <div className="grid grid-cols-[repeat(auto-fill,minmax(min(7.5rem,100%),1fr))] content-start gap-2">
        {slots.map(slot => (
          <SlotTile key={slot.id} slot={slot} onPress={() => onEdit({slot})} />
        ))}
        {hours.length > 0 && (
          <Button
            aria-label={t('catalogue.slots.addOn', {
              day: format.weekday(weekday),
            })}
            onPress={() => onEdit({weekday})}
            className="pressable grid min-h-11 place-items-center rounded-2xl border border-dashed border-outline text-ink-soft data-[hovered]:bg-raised">
            <Icon glyph={Add} variant="Linear" />
          </Button>
        )}
      </div>
    </section>
  );
}
