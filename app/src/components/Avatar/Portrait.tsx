import {Image, View} from 'react-native';
import {initialsOf, toneOf} from '@douz/domain/look/portrait';
import {inkOf, tintOf} from '@douz/domain/look/tones';
import {useTheme} from '../../theme/useTheme';
import {Text} from '../Text/Text';

interface Props {
  name: string;
  uri?: string;
  size: number;
}

/** A picture that is already on the phone, or else initials. */
export function Portrait({name, uri, size}: Props) {
  const {palette} = useTheme();
  const tone = toneOf(name);
  const disc = {width: size, height: size};
  const fontSize = Math.round(size * 0.36);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={[disc, {backgroundColor: palette[tintOf(tone)]}]}>
      {uri ? (
        <Image source={{uri}} style={disc} />
      ) : (
        <Text
          centred
          weight="semibold"
          colour={inkOf(tone)}
          allowFontScaling={false}
          style={{fontSize, lineHeight: fontSize * 1.5}}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}
