import {View} from 'react-native';
import {Text} from '../Text/Text';

interface Props {
  label: string;
  figure: string;
}

export function HeroFigure({label, figure}: Props) {
  return (
    <View accessible className="gap-1">
      <Text variant="small" colour="ink-soft">
        {label}
      </Text>
      <Text variant="figure">{figure}</Text>
    </View>
  );
}
