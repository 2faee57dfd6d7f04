import type {Promotion} from '@douz/domain/contracts/catalogue';
import {useMemo} from 'react';
import {useLanguage} from '../../../i18n/useLanguage';
import {directoryOf} from '../../../models/directory';
import {useActivities, useFacilities} from '../../../utils/hooks/catalogue';
import {usePosition} from '../../../utils/hooks/location';

/** Every facility, or those of a promotion, in the order that the list shows. */
export function useDirectory(promotion?: Promotion) {
  const {language} = useLanguage();
  const facilities = useFacilities();
  const activities = useActivities();
  const position = usePosition();
  const {outcome} = position;

  const directory = useMemo(
    () =>
      directoryOf(
        (facilities.data ?? []).filter(
          ({id}) => promotion?.facilityIds.includes(id) ?? true,
        ),
        language,
        outcome?.status === 'found' ? outcome.coordinates : undefined,
      ),
    [facilities.data, promotion, language, outcome],
  );

  const refresh = () =>
    Promise.all([facilities.refetch(), activities.refetch()]);
  return {facilities, position, directory, refresh};
}
