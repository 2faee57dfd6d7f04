import type {ColourRole} from '@douz/domain/look/colours';
import type {IconProps} from 'iconsax-react-native';
import type {ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../i18n/useLanguage';
import {useTheme} from '../../theme/useTheme';

export type GlyphProps = Pick<IconProps, 'size' | 'color' | 'variant'>;
export type Glyph = ComponentType<GlyphProps>;

interface Props {
  glyph: Glyph;
  size?: number;
  colour?: ColourRole;
  variant?: 'Bold' | 'Linear';
  /** For a glyph that points along the line: it turns round in Arabic. */
  mirrored?: boolean;
}

export function Icon({
  glyph: Drawing,
  size = 24,
  colour = 'ink',
  variant = 'Bold',
  mirrored,
}: Props) {
  const {palette} = useTheme();
  const {isRtl} = useLanguage();
  return (
    <View aria-hidden style={mirrored && isRtl ? styles.mirrored : undefined}>
      <Drawing size={size} color={palette[colour]} variant={variant} />
    </View>
  );
}

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});
