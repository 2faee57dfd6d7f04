import type {Purchased} from '@douz/domain/contracts/catalogue';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ActivityThumb} from '../../../assets/activities/ActivityThumb';
import {useFormat} from '../../../i18n/useFormat';
import {Text} from '../../Text/Text';

interface Props {
  purchased: Purchased;
  note?: string;
  end?: ReactNode;
}

/** What is practised, and where. */
export function ActivityLine({
  purchased: {activity, facility},
  note,
  end,
}: Props) {
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-3">
      <ActivityThumb icon={activity.icon} size={52} />
      <View className="flex-1 gap-0.5">
        <Text variant="title">{format.name(activity.names)}</Text>
        <Text variant="small" colour="ink-soft">
          {format.name(facility.names)}
        </Text>
        {note !== undefined && <Text variant="small">{note}</Text>}
      </View>
      {end}
    </View>
  );
}
