import type {ColourRole} from '@douz/domain/look/colours';
import {clsx} from 'clsx';
import {ActivityIndicator, Pressable, type PressableProps} from 'react-native';
import {useTheme} from '../../theme/useTheme';
import {Icon, type Glyph} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {useSinglePress} from './useSinglePress';

const LOOKS = {
  primary: {box: 'bg-action', ink: 'on-action'},
  secondary: {box: 'bg-quiet', ink: 'ink'},
  outline: {box: 'border border-outline', ink: 'ink'},
  text: {box: '', ink: 'violet-ink'},
  danger: {box: 'bg-danger-tint', ink: 'danger-ink'},
} satisfies Record<string, {box: string; ink: ColourRole}>;

interface Props extends Pick<
  PressableProps,
  'aria-label' | 'className' | 'testID'
> {
  label: string;
  /** A promise keeps the button busy until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  glyph?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  busy = false,
  disabled = false,
  compact,
  className,
  ...pressable
}: Props) {
  const {palette} = useTheme();
  const {press, isRunning} = useSinglePress(onPress);
  const {box, ink} = LOOKS[variant];
  const isBusy = busy || isRunning;
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={press}
      // Android would fade the label and its ground one by one, into each other.
      needsOffscreenAlphaCompositing
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        compact ? 'min-h-11' : 'min-h-[52px]',
        variant === 'text' ? 'px-1' : 'px-5',
        disabled ? 'opacity-40 active:opacity-40' : 'active:opacity-70',
        box,
        className,
      )}
      {...pressable}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        glyph && <Icon glyph={glyph} size={20} colour={ink} />
      )}
      <Text variant="title" colour={ink} centred className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
