import type {SlotDraft} from '@douz/domain/contracts/catalogue-drafts';
import type {
  ManagedActivity,
  ManagedFacility,
} from '@douz/domain/contracts/managed-catalogue';
import {readAmount} from '@douz/domain/text/decimal';
import {useTranslation} from 'react-i18next';
import {DialogButton} from '../../../components/Dialog/DialogButton';
import {CheckboxGroupField} from '../../../components/Field/CheckboxGroupField';
import {NumberField} from '../../../components/Field/NumberField';
import {FormDialog} from '../../../components/Form/FormDialog';
import {Notice} from '../../../components/Notice/Notice';
import {useFormat} from '../../../i18n/useFormat';
import {cataloguePaths} from '../../../routes/catalogue';
import {useAddSlots, useSaveDraft} from '../../../utils/hooks/catalogue';
import {
  STANDING_GLYPHS,
  standingChange,
  StandingDialog,
} from '../parts/StandingDialog';
import {SlotTimes} from './SlotTimes';
import {plansWithSlots, useSlotForm, type SlotErrand} from './useSlotForm';

interface Props extends SlotErrand {
  facility: ManagedFacility;
  activity: ManagedActivity;
  onClose: () => void;
}

export function SlotDialog({facility, activity, onClose, ...errand}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {slot} = errand;
  const list = cataloguePaths.slots(facility.id);
  const add = useAddSlots(facility.id);
  const save = useSaveDraft<SlotDraft>(list, slot?.id);
  const form = useSlotForm(facility, activity.id, errand);
  const plans = plansWithSlots(facility, activity.id);

  return (
    <FormDialog
      title={t(
        slot ? 'catalogue.slots.editTitle' : 'catalogue.slots.addTitle',
        {activity: format.name(activity.names)},
      )}
      form={form}
      onSubmit={({weekdays, ...draft}) =>
        slot
          ? save.mutateAsync(draft)
          : add.mutateAsync({
              slots: weekdays.map(weekday => ({...draft, weekday})),
            })
      }
      onClose={onClose}>
      {slot?.sold && (
        <Notice className="mb-3">{t('catalogue.slots.sold')}</Notice>
      )}
      <SlotTimes form={form} facility={facility} slot={slot} />
      <NumberField
        control={form.control}
        name="capacity"
        inputMode="numeric"
        read={readAmount}
        label={t('catalogue.slots.capacity')}
        hint={
          slot?.booked
            ? t('catalogue.slots.taken', {booked: slot.booked})
            : undefined
        }
      />
      {plans.length > 0 && (
        <CheckboxGroupField
          control={form.control}
          name="planIds"
          label={t('catalogue.slots.plans')}
          hint={t('catalogue.slots.plansHint')}
          options={plans.map(({id, names}) => ({
            value: id,
            label: format.name(names),
          }))}
        />
      )}
      {slot && (
        <DialogButton
          variant="outline"
          glyph={STANDING_GLYPHS[standingChange(slot)]}
          label={t(`catalogue.standing.${standingChange(slot)}.action`)}
          className="self-start">
          {close => (
            <StandingDialog
              list={list}
              name={`${format.weekday(slot.weekday)} ${slot.start}`}
              item={slot}
              onClose={close}
              onDone={onClose}
            />
          )}
        </DialogButton>
      )}
    </FormDialog>
  );
}
