import type {ColourRole} from '@douz/domain/look/colours';
import {clsx} from 'clsx';
import {Pressable, View, type ViewProps} from 'react-native';
import {shadows} from '../../theme/shadows';
import {useTheme} from '../../theme/useTheme';

interface Props extends ViewProps {
  onPress?: () => void;
  rim?: ColourRole;
}

/** The translucent card. With `onPress`, the whole of it is one button. */
export function Surface({
  onPress,
  rim = 'rim',
  className,
  style,
  ...view
}: Props) {
  const {palette} = useTheme();
  const box = clsx('surface', className);
  const edge = [shadows.card, {borderColor: palette[rim]}, style];
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(box, 'active:opacity-70')}
      style={edge}
      {...view}
    />
  ) : (
    <View className={box} style={edge} {...view} />
  );
}
