import {hues, type Hue} from '@douz/domain/look/colours';
import {clsx} from 'clsx';
import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../theme/useTheme';
import {Glow} from '../Glow/Glow';

interface Props {
  hue?: Hue;
  className?: string;
  children: ReactNode;
}

/** A gradient under a panel inset by 1, which reads as a coloured rim and a faint wash. */
function Wash({hue}: {hue: Hue}) {
  const id = useId();
  const {palette} = useTheme();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 overflow-hidden rounded-3xl">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="1" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={hues[hue]} />
            <Stop offset={0.55} stopColor={palette.rim} />
            <Stop offset={1} stopColor={hues[hue]} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
      <View className="absolute inset-px rounded-[23px] bg-raised opacity-90" />
      <Glow hue={hue} corner="top-end" size={280} strength={0.3} />
      <Glow hue={hue} corner="bottom-start" size={240} strength={0.18} />
    </View>
  );
}

export function HeroCard({hue = 'violet', className, children}: Props) {
  return (
    <View className={clsx('gap-4 p-4', className)}>
      <Wash hue={hue} />
      {children}
    </View>
  );
}
