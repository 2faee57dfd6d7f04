import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Caption} from './Caption';

interface Props {
  label: string;
  detail?: string;
  end?: ReactNode;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** One answer of a radio group. */
export function OptionPill({
  label,
  detail,
  end,
  selected,
  onPress,
  disabled,
}: Props) {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 rounded-[32px] border py-3 pe-5 ps-4',
        selected
          ? 'border-lime-ink bg-lime-tint'
          : 'border-outline bg-transparent',
        disabled ? 'opacity-50 active:opacity-50' : 'active:opacity-70',
      )}>
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-full border-2',
          selected ? 'border-lime-ink' : 'border-outline',
        )}>
        {selected && <View className="h-3 w-3 rounded-full bg-lime-ink" />}
      </View>
      <Caption label={label} detail={detail} />
      {end}
    </Pressable>
  );
}
