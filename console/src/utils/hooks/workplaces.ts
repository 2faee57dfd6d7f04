import type {Workplace} from '@douz/domain/contracts/staff';
import {useSuspenseQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Option} from '../../components/Choice/choice';
import {useFormat} from '../../i18n/useFormat';
import {usePreferences} from '../../store/preferences';
import {workplacesQuery} from '../query/frame';
import {useMe} from './session';

export function useWorkplaces(): Workplace[] {
  return useSuspenseQuery(workplacesQuery).data;
}

/** The facility that pages are about. Undefined for the whole network. */
export function useWorkplace(): Workplace | undefined {
  const chosenId = usePreferences(state => state.facilityId);
  const id = useMe().facilityId ?? chosenId;
  return useWorkplaces().find(workplace => workplace.id === id);
}

/** By name, the archived last. Each is found by name or city in any language. */
export function useWorkplaceOptions(): Option<string>[] {
  const {t} = useTranslation();
  const {name, list} = useFormat();
  const workplaces = useWorkplaces();
  return useMemo(
    () =>
      [...workplaces]
        .sort(
          (a, b) =>
            Number(a.archived) - Number(b.archived) ||
            name(a.names).localeCompare(name(b.names)),
        )
        .map(({id, names, cityNames, archived}) => ({
          value: id,
          label: name(names),
          detail: archived
            ? list([name(cityNames), t('frame.archived')])
            : name(cityNames),
          keywords: [...Object.values(names), ...Object.values(cityNames)],
        })),
    [workplaces, name, list, t],
  );
}
