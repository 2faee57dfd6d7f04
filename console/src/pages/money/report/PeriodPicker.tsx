import {reportQuerySchema} from '@douz/domain/contracts/money';
import {problemOf} from '@douz/domain/failures/fields';
import type {Period} from '@douz/domain/rules/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocation} from 'react-router';
import {Chips} from '../../../components/Choice/Chips';
import {DateInput} from '../../../components/Field/DateInput';
import {Notice} from '../../../components/Notice/Notice';
import {useToday} from '../../../utils/hooks/clock';
import {usePeriod, usualPeriods} from './usePeriod';

export function PeriodPicker() {
  const {t} = useTranslation();
  const [period, setPeriod] = usePeriod();
  const usual = usualPeriods(useToday());
  // Dates being typed are seldom a valid period. They last until the address changes.
  const {key} = useLocation();
  const [draft, setDraft] = useState<Period & {key: string}>();
  const shown = draft?.key === key ? draft : period;
  const issue = reportQuerySchema.safeParse(shown).error?.issues[0];
  const problem = issue && problemOf(issue.message);

  function change({startDate, endDate}: Period) {
    setDraft({key, startDate, endDate});
    if (reportQuerySchema.safeParse({startDate, endDate}).success) {
      setPeriod({startDate, endDate});
    }
  }

  return (
    <div className="flex flex-wrap items-center justify-between gap-3">
      <Chips
        label={t('money.period')}
        options={usual.map(({name}) => ({
          value: name,
          label: t(`money.periods.${name}`),
        }))}
        value={
          usual.find(
            ({startDate, endDate}) =>
              startDate === shown.startDate && endDate === shown.endDate,
          )?.name
        }
        onChange={chosen =>
          change(usual.find(({name}) => name === chosen) ?? shown)
        }
      />
      <div className="flex flex-wrap gap-2 *:flex-auto max-sm:w-full">
        <DateInput
          hideLabel
          label={t('fields.startDate')}
          value={shown.startDate}
          onChange={startDate => change({...shown, startDate})}
        />
        <DateInput
          hideLabel
          label={t('fields.endDate')}
          value={shown.endDate}
          onChange={endDate => change({...shown, endDate})}
        />
      </div>
      {problem && (
        <Notice tone="warning" className="w-full">
          {problem === 'too_long'
            ? t('money.periodTooLong')
            : t(`fields.problems.${problem}`)}
        </Notice>
      )}
    </div>
  );
}
