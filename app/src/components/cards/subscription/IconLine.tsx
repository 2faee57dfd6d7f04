import {View} from 'react-native';
import {Icon, type Glyph} from '../../Icon/Icon';
import {Text} from '../../Text/Text';

interface Props {
  glyph: Glyph;
  text: string;
  urgent?: boolean;
}

export function IconLine({glyph, text, urgent}: Props) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon
        glyph={glyph}
        size={16}
        colour={urgent ? 'warning-ink' : 'outline'}
      />
      <Text
        variant="small"
        colour={urgent ? 'warning-ink' : 'ink-soft'}
        className="shrink">
        {text}
      </Text>
    </View>
  );
}
