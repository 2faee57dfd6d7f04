import type {Shape} from '@douz/domain/look/drawing/shapes';
import {memo} from 'react';
import {View, type DimensionValue} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../theme/useTheme';

interface Props {
  shapes: readonly Shape[];
  viewBox: string;
  width?: DimensionValue;
  height?: DimensionValue;
}

/** A decorative picture, which screen readers skip. */
export const Drawing = memo(function ShapeList({
  shapes,
  viewBox,
  width = '100%',
  height = '100%',
}: Props) {
  const {palette} = useTheme();
  return (
    <View aria-hidden style={{width, height}}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {shapes.map(({path, colour, thickness, ...placement}, layer) => (
          <Path
            key={layer}
            d={path}
            fill={thickness ? 'none' : palette[colour]}
            stroke={thickness ? palette[colour] : 'none'}
            strokeWidth={thickness}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...placement}
          />
        ))}
      </Svg>
    </View>
  );
});
