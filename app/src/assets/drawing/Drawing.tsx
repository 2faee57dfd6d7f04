import {memo} from 'react';
import Svg, {Path, type SvgProps} from 'react-native-svg';
import {useTheme} from '../../theme/useTheme';
import type {Shape} from './shapes';

interface Props extends Pick<SvgProps, 'viewBox' | 'width' | 'height'> {
  shapes: readonly Shape[];
}

/** A decorative picture, which screen readers skip. */
export const Drawing = memo(function ShapeList({shapes, ...frame}: Props) {
  const {palette} = useTheme();
  return (
    <Svg width="100%" height="100%" {...frame} aria-hidden>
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
  );
});
