import {View} from 'react-native';
import {inkOf, tintOf, type Tone} from '@douz/domain/look/tones';
import {useTheme} from '../../theme/useTheme';
import {Icon, type Glyph} from './Icon';

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}

export function IconDisc({glyph, tone = 'neutral', size = 44}: Props) {
  const {palette} = useTheme();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: palette[tintOf(tone)],
      }}>
      <Icon glyph={glyph} size={size / 2} colour={inkOf(tone)} />
    </View>
  );
}
