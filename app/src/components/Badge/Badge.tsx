import {View} from 'react-native';
import {inkOf, tintOf, type Tone} from '@douz/domain/look/tones';
import {useTheme} from '../../theme/useTheme';
import {Icon, type Glyph} from '../Icon/Icon';
import {Text} from '../Text/Text';

interface Props {
  label: string;
  tone?: Tone;
  glyph?: Glyph;
}

export function Badge({label, tone = 'neutral', glyph}: Props) {
  const {palette} = useTheme();
  // The outer row keeps the pill from stretching across a column.
  return (
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-1"
        style={{backgroundColor: palette[tintOf(tone)]}}>
        {glyph && <Icon glyph={glyph} size={14} colour={inkOf(tone)} />}
        <Text
          variant="small"
          weight="semibold"
          colour={inkOf(tone)}
          className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
