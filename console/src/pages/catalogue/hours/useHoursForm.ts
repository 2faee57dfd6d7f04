import {weeklyHoursSchema} from '@douz/domain/contracts/catalogue-drafts';
import type {ManagedFacility} from '@douz/domain/contracts/managed-catalogue';
import {WEEK_FROM_MONDAY} from '@douz/domain/rules/calendar';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useSchemaForm} from '../../../components/Form/useSchemaForm';

export type HoursForm = ReturnType<typeof useHoursForm>;

const USUAL_DAY = [{open: '08:00', close: '22:00'}];

export function useHoursForm({openingHours}: ManagedFacility) {
  const form = useSchemaForm(weeklyHoursSchema, {openingHours});
  const {control} = form;
  const {fields, append, remove, replace} = useFieldArray({
    control,
    name: 'openingHours',
  });
  const typed = useWatch({control, name: 'openingHours'});
  const rangesOn = (weekday?: number) =>
    typed.filter(range => range.weekday === weekday);

  /** The day's ranges, with their places in the form's one list. */
  const fieldsOn = (weekday: number) =>
    fields.flatMap(({id, ...range}, index) =>
      range.weekday === weekday ? {id, index} : [],
    );

  return {
    form,
    fieldsOn,
    /** Without the ranges that are half typed. */
    readable: typed.filter(
      range => weeklyHoursSchema.safeParse({openingHours: [range]}).success,
    ),
    addRange: (weekday: number) => append({weekday, open: '', close: ''}),
    removeRange: remove,
    closeDay: (weekday: number) =>
      remove(fieldsOn(weekday).map(({index}) => index)),
    openDay(weekday: number) {
      const model = typed.length > 0 ? rangesOn(typed[0]?.weekday) : USUAL_DAY;
      append(
        model.map(range => ({...range, weekday})),
        {shouldFocus: false},
      );
    },
    copyToWeek: (from: number) =>
      replace(
        WEEK_FROM_MONDAY.flatMap(weekday =>
          rangesOn(from).map(range => ({...range, weekday})),
        ),
      ),
  };
}
