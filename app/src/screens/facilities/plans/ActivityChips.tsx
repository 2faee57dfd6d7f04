import type {Activity} from '@douz/domain/contracts/catalogue';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../../components/Choice/Chips';
import {useFormat} from '../../../i18n/useFormat';

interface Props {
  activities: readonly Activity[];
  shown?: Activity;
  onChange: (activityId: string | undefined) => void;
}

export function ActivityChips({activities, shown, onChange}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Chips
      label={t('facilities.activity')}
      options={activities.map(({id, names}) => ({
        value: id,
        label: format.name(names),
      }))}
      value={shown?.id}
      onChange={onChange}
    />
  );
}
