import type {ManagedSlot} from '@douz/domain/contracts/managed-catalogue';
import {isLive} from '@douz/domain/rules/catalogue/faults';
import {seatsLeft} from '@douz/domain/rules/slots';
import clsx from 'clsx';
import {Button} from 'react-aria-components';
import {useTranslation} from 'react-i18next';
import {FillBar} from '../../../components/Bar/FillBar';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';

function remarkOn(slot: ManagedSlot) {
  if (slot.archived || slot.planIds.length === 0) {
    return slot.archived ? 'archived' : 'noPlan';
  }
  return seatsLeft(slot) === 0 ? 'full' : undefined;
}

export function SlotTile({
  slot,
  onPress,
}: {
  slot: ManagedSlot;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const words = useCatalogueWords();
  const remark = remarkOn(slot);
  return (
    <Button
      onPress={onPress}
      className={clsx(
        'pressable flex flex-col gap-1.5 rounded-2xl border border-hairline px-2.5 py-3 text-start data-[hovered]:border-outline',
        isLive(slot) && 'bg-sheet',
      )}>
      <span className="sr-only">{words.day(slot.weekday)}</span>
      <span
        className={clsx(
          'font-semibold',
          slot.archived && 'text-ink-soft line-through',
        )}>
        {words.times(slot.start, slot.end)}
      </span>
      <FillBar fill={slot} />
      <span className="flex flex-wrap justify-between gap-x-1 text-small font-normal text-ink-soft">
        {t('catalogue.slots.seats', {
          booked: slot.booked,
          capacity: slot.capacity,
        })}
        {remark && (
          <span
            className={clsx(
              'font-semibold',
              isLive(slot) && 'text-danger-ink',
            )}>
            {t(`catalogue.slots.${remark}`)}
          </span>
        )}
      </span>
    </Button>
  );
}
