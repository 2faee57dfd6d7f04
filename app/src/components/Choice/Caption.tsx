import {View} from 'react-native';
import {Text} from '../Text/Text';

/** The words of a row, which take the room that its other parts leave. */
export function Caption({label, detail}: {label: string; detail?: string}) {
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="title">{label}</Text>
      {detail ? (
        <Text variant="small" colour="ink-soft">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
