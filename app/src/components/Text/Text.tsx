import type {ColourRole} from '@douz/domain/look/colours';
import {clsx} from 'clsx';
import {Platform, Text as NativeText, type TextProps} from 'react-native';
import {directionOfText, withOpeningMark} from '../../i18n/scripts';
import {useLanguage} from '../../i18n/useLanguage';
import {
  typeStyle,
  weightOf,
  type TextVariant,
  type Weight,
} from '../../theme/typography';
import {useTheme} from '../../theme/useTheme';
import {withArabicRuns} from './withArabicRuns';

// The phones swap left and right in a right-to-left layout; a browser does not.
const SIDES = {
  ltr: {start: 'text-left', end: 'text-right'},
  rtl: {start: 'text-left web:text-right', end: 'text-right web:text-left'},
};

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: ColourRole;
  weight?: Weight;
  centred?: boolean;
  atEnd?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'ink',
  weight = weightOf(variant),
  centred,
  atEnd,
  className,
  style,
  children,
  ...text
}: Props) {
  const {palette} = useTheme();
  const {direction, isRtl} = useLanguage();
  const isHeading = variant === 'heading' || variant === 'section';
  const side = SIDES[direction][atEnd ? 'end' : 'start'];
  const writingDirection =
    typeof children === 'string'
      ? directionOfText(children, direction)
      : direction;
  // Android ignores `writingDirection`, and a sentence may open with a name.
  const words =
    Platform.OS === 'android' && typeof children === 'string'
      ? withOpeningMark(children, direction)
      : children;
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      className={clsx(centred ? 'text-center' : side, className)}
      style={[
        typeStyle(variant, isRtl ? 'arabic' : 'latin', weight),
        {color: palette[colour], writingDirection},
        style,
      ]}
      {...text}>
      {isRtl ? words : withArabicRuns(words, weight)}
    </NativeText>
  );
}
