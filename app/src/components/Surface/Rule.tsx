import {View} from 'react-native';

export function Rule() {
  return <View className="h-px bg-hairline" />;
}
