import {clsx} from 'clsx';
import {Pressable, View} from 'react-native';
import {useSinglePress} from '../Button/useSinglePress';
import {Icon, type Glyph} from '../Icon/Icon';
import {IconDisc} from '../Icon/IconDisc';
import {Tick} from '../Icon/marks';
import {Caption} from './Caption';

interface Props {
  glyph: Glyph;
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A menu row that is one switch, so that a thumb can land anywhere on it. */
export function SwitchRow({glyph, label, detail, value, onChange}: Props) {
  const {press} = useSinglePress(() => onChange(!value));
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={press}
      className="menu-row active:opacity-70">
      <IconDisc glyph={glyph} size={40} />
      <Caption label={label} detail={detail} />
      <View
        className={clsx(
          'h-8 w-[52px] justify-center rounded-full border px-[3px]',
          value
            ? 'items-end border-lime bg-lime'
            : 'items-start border-outline bg-quiet',
        )}>
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-full',
            value ? 'bg-on-hue' : 'bg-outline',
          )}>
          {value && <Icon glyph={Tick} size={16} colour="lime" />}
        </View>
      </View>
    </Pressable>
  );
}
