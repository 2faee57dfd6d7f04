import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {useTheme} from '../../theme/useTheme';

/** Drawn, since iOS cannot dash one side of a border. */
export function DashedRule() {
  const {palette} = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={2}>
        <Line
          x1={0}
          y1={1}
          x2="100%"
          y2={1}
          stroke={palette.outline}
          strokeOpacity={0.5}
          strokeDasharray={[5, 5]}
        />
      </Svg>
    </View>
  );
}
