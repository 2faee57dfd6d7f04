import {clsx} from 'clsx';
import {Pressable, View} from 'react-native';
import {Icon, type Glyph} from '../Icon/Icon';
import {useSinglePress} from './useSinglePress';

const LOOKS = {
  outline: 'h-11 w-11 border border-outline',
  filled: 'h-12 w-12 border border-rim bg-raised',
  plain: 'h-11 w-11',
};

interface Props {
  glyph: Glyph;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  mirrored?: boolean;
  /** A red dot. The label must say what it means. */
  dot?: boolean;
  disabled?: boolean;
}

export function IconButton({
  glyph,
  label,
  onPress,
  variant = 'outline',
  mirrored,
  dot,
  disabled,
}: Props) {
  const {press} = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      className={clsx(
        'items-center justify-center rounded-full',
        disabled ? 'opacity-40 active:opacity-40' : 'active:opacity-60',
        LOOKS[variant],
      )}>
      <Icon
        glyph={glyph}
        size={variant === 'filled' ? 24 : 20}
        colour={variant === 'plain' ? 'ink-soft' : 'ink'}
        mirrored={mirrored}
      />
      {dot && (
        <View className="absolute end-2 top-2 h-3 w-3 rounded-full border-2 border-raised bg-danger" />
      )}
    </Pressable>
  );
}
