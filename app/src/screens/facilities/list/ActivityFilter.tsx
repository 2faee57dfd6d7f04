import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Chips} from '../../../components/Choice/Chips';
import {useFormat} from '../../../i18n/useFormat';
import {useActivities} from '../../../utils/hooks/catalogue';

interface Props {
  value: string | undefined;
  onChange: (activityId: string | undefined) => void;
}

export const ActivityFilter = memo(function Filter(choice: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {data: activities = []} = useActivities();
  return (
    <Chips
      label={t('facilities.activity')}
      options={[
        {value: undefined, label: t('facilities.allActivities')},
        ...activities.map(({id, names}) => ({
          value: id,
          label: format.name(names),
        })),
      ]}
      {...choice}
    />
  );
});
