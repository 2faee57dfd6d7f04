import {Image, View} from 'react-native';
import {inkOf, tintOf, type Tone} from '@douz/domain/look/tones';
import {hasArabic} from '../../i18n/scripts';
import {useTheme} from '../../theme/useTheme';
import {Text} from '../Text/Text';

const TONES = ['violet', 'lime', 'sky', 'mauve', 'warning', 'success'] as const;

/** Arabic has no custom of initials, and two of its letters would join up. */
function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  const [first = '', ...others] = letters;
  return hasArabic(name)
    ? first
    : (first + (others.at(-1) ?? '')).toUpperCase();
}

/** The same for a name on every screen. */
function toneOf(name: string): Tone {
  const sum = [...name].reduce(
    (total, letter) => total + letter.charCodeAt(0),
    0,
  );
  return TONES[sum % TONES.length] ?? 'violet';
}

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
