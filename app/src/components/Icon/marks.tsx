// Iconsax's solid set draws these only inside a circle or a square.
import Svg, {Path} from 'react-native-svg';
import type {Glyph, GlyphProps} from './Icon';

function stroked(path: string): Glyph {
  return function Mark({size, color}: GlyphProps) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path
          d={path}
          stroke={color}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const Tick = stroked('m5.5 12.5 4.5 4.5 8.5-9.5');
export const Cross = stroked('m7 7 10 10M17 7 7 17');
export const Plus = stroked('M12 5v14M5 12h14');
export const Backward = stroked('M14.5 5.5 8 12l6.5 6.5');
export const Forward = stroked('M9.5 5.5 16 12l-6.5 6.5');
