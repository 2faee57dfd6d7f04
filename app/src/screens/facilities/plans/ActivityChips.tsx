import type {Activity} from '@douz/domain/contracts/catalogue';
import {useState} from 'react';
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
  // The one chosen on an earlier screen leads, or it could be out of sight.
  const [leadId] = useState(shown?.id);
  const ordered = [...activities].sort(
    (a, b) => Number(b.id === leadId) - Number(a.id === leadId),
  );
  return (
    <Chips
      label={t('facilities.activity')}
      options={ordered.map(({id, names}) => ({
        value: id,
        label: format.name(names),
      }))}
      value={shown?.id}
      onChange={onChange}
    />
  );
}
