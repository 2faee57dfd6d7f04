import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from '../Icon/Icon';
import {Tick} from '../Icon/marks';
import {Caption} from './Caption';

interface Props {
  label: string;
  detail?: string;
  start?: ReactNode;
  end?: ReactNode;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function CheckboxRow({
  label,
  detail,
  start,
  end,
  checked,
  onPress,
  disabled,
}: Props) {
  // A disabled row fades only a little: its detail says why it is disabled.
  const emptyBox = disabled
    ? 'border-quiet bg-quiet'
    : 'border-outline bg-transparent';
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'min-h-12 flex-row items-center gap-3 py-1',
        disabled ? 'opacity-80 active:opacity-80' : 'active:opacity-70',
      )}>
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-lg border-2',
          checked ? 'border-lime bg-lime' : emptyBox,
        )}>
        {checked && <Icon glyph={Tick} size={18} colour="on-hue" />}
      </View>
      {start}
      <Caption label={label} detail={detail} />
      {end}
    </Pressable>
  );
}
