import {hues, type Hue} from '@douz/domain/look/colours';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  hue: Hue;
  size?: number;
  children?: ReactNode;
}

/** Decorative: the figure that it stands for is written in it or beside it. */
export function ProgressRing({fraction, hue, size = 56, children}: Props) {
  const strokeWidth = Math.max(3, Math.round(size / 11));
  const centre = size / 2;
  const r = centre - strokeWidth / 2;
  const length = 2 * Math.PI * r;
  const ring = {
    cx: centre,
    cy: centre,
    r,
    strokeWidth,
    stroke: hues[hue],
    fill: 'none',
  };

  return (
    <View
      className="items-center justify-center"
      style={{width: size, height: size}}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size}>
          <Circle {...ring} strokeOpacity={0.24} />
          {fraction > 0 && (
            <Circle
              {...ring}
              strokeLinecap="round"
              strokeDasharray={[length * fraction, length]}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
