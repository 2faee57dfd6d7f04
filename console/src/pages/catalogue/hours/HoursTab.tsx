import type {WeeklyHours} from '@douz/domain/contracts/catalogue-drafts';
import type {ManagedFacility} from '@douz/domain/contracts/managed-catalogue';
import {WEEK_FROM_MONDAY} from '@douz/domain/rules/calendar';
import {slotsOutside} from '@douz/domain/rules/catalogue/facilities';
import clsx from 'clsx';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button/Button';
import {Card} from '../../../components/Card/Card';
import {Form} from '../../../components/Form/Form';
import {LeaveGuard} from '../../../components/Form/LeaveGuard';
import {SubmitButton} from '../../../components/Form/SubmitButton';
import {Notice} from '../../../components/Notice/Notice';
import {TabIntro} from '../../../components/Tabs/TabIntro';
import {useCatalogueWords} from '../../../i18n/useCatalogueWords';
import {useFormat} from '../../../i18n/useFormat';
import {useSaveHours} from '../../../utils/hooks/catalogue';
import {DayRuler} from './DayRuler';
import {useHoursForm} from './useHoursForm';
import {WeekdayHours} from './WeekdayHours';

const MOST_SLOTS_NAMED = 4;

export function HoursTab({facility}: {facility: ManagedFacility}) {
  const {t} = useTranslation();
  const format = useFormat();
  const words = useCatalogueWords();
  const save = useSaveHours(facility.id);
  const hours = useHoursForm(facility);
  const {form} = hours;
  const {isDirty} = useFormState({control: form.control});
  const outside = slotsOutside(hours.readable, facility.slots);
  const names = [...new Set(outside.map(words.slot))];

  async function submit(values: WeeklyHours) {
    await save.mutateAsync(values);
    form.reset(values);
  }

  return (
    <>
      <TabIntro text={t('catalogue.hours.intro')} />
      <Card>
        <Form
          form={form}
          onSubmit={submit}
          className="flex flex-col [&_:focus]:scroll-mb-48">
          {WEEK_FROM_MONDAY.map(weekday => (
            <WeekdayHours key={weekday} weekday={weekday} hours={hours}>
              <DayRuler
                weekday={weekday}
                openingHours={hours.readable}
                outside={outside}
              />
            </WeekdayHours>
          ))}
          <div
            className={clsx(
              'mt-4 flex flex-wrap items-center justify-end gap-2',
              isDirty &&
                'sticky bottom-4 rounded-3xl border border-hairline bg-sheet p-3 shadow-floating',
            )}>
            {names.length > 0 && (
              <Notice
                tone="warning"
                title={t('catalogue.hours.outside')}
                className="w-full">
                {format.list(names.slice(0, MOST_SLOTS_NAMED))}
                {names.length > MOST_SLOTS_NAMED && '…'}
              </Notice>
            )}
            {isDirty && (
              <>
                <p className="me-auto px-2 text-ink-soft max-sm:hidden">
                  {t('catalogue.hours.unsaved')}
                </p>
                <Button variant="secondary" onPress={() => form.reset()}>
                  {t('common.cancel')}
                </Button>
              </>
            )}
            <SubmitButton>{t('common.save')}</SubmitButton>
          </div>
        </Form>
      </Card>
      <LeaveGuard when={isDirty} />
    </>
  );
}
