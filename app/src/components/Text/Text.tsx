import type {ColourRole} from '@douz/domain/look/colours';
import {clsx} from 'clsx';
import {Text as NativeText, type TextProps} from 'react-native';
import {useLanguage} from '../../i18n/useLanguage';
import {
  typeStyle,
  weightOf,
  type TextVariant,
  type Weight,
} from '../../theme/typography';
import {useTheme} from '../../theme/useTheme';
import {withArabicRuns} from './withArabicRuns';

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: ColourRole;
  weight?: Weight;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'ink',
  weight = weightOf(variant),
  centred,
  className,
  style,
  children,
  ...text
}: Props) {
  const {palette} = useTheme();
  const {direction, isRtl} = useLanguage();
  const isHeading = variant === 'heading' || variant === 'section';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      // On the phones, "left" is the start of the line.
      className={clsx(
        centred ? 'text-center' : 'text-left web:text-start',
        className,
      )}
      style={[
        typeStyle(variant, isRtl ? 'arabic' : 'latin', weight),
        {color: palette[colour], writingDirection: direction},
        style,
      ]}
      {...text}>
      {isRtl ? children : withArabicRuns(children, weight)}
    </NativeText>
  );
}
