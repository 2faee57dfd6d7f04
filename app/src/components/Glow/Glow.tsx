import {hues, type Hue} from '@douz/domain/look/colours';
import {clsx} from 'clsx';
import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Ellipse, RadialGradient, Stop} from 'react-native-svg';
import {useLanguage} from '../../i18n/useLanguage';
import {useTheme} from '../../theme/useTheme';

/** Percentages from the start and from the top. */
const CENTRES = {
  'top-start': [4, 0],
  top: [50, 0],
  'top-end': [96, 0],
  'bottom-start': [4, 100],
  'bottom-end': [96, 100],
} as const;

// A bell curve, which reads as a blur at none of its cost.
const FALLOFF = [1, 0.86, 0.54, 0.24, 0.06, 0];

interface Props {
  hue: Hue;
  corner?: keyof typeof CENTRES;
  size?: number;
  strength?: number;
}

/** A soft light behind its siblings, clipped to its parent. */
export function Glow({
  hue,
  corner = 'top-end',
  size = 520,
  strength = 0.42,
}: Props) {
  const id = useId();
  const {isRtl} = useLanguage();
  const peak = useTheme().scheme === 'dark' ? strength * 0.7 : strength;
  const [fromStart, fromTop] = CENTRES[corner];
  // Android keeps a bitmap of each drawing, so this one is no taller than its light.
  const height = size * 0.48;

  return (
    <View
      aria-hidden
      className={clsx(
        'pointer-events-none absolute inset-x-0 max-h-full',
        fromTop === 0 ? 'top-0' : 'bottom-0',
      )}
      style={{height}}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id}>
            {FALLOFF.map((share, step) => (
              <Stop
                key={step}
                offset={step / (FALLOFF.length - 1)}
                stopColor={hues[hue]}
                stopOpacity={peak * share}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Ellipse
          cx={`${isRtl ? 100 - fromStart : fromStart}%`}
          cy={`${fromTop}%`}
          rx={size * 0.56}
          ry={height}
          fill={`url(#${id})`}
        />
      </Svg>
    </View>
  );
}
