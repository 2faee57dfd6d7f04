import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../Text/Text';

interface Props extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

export function Section({title, action, children}: Props) {
  return (
    <View className="gap-3 pt-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="section" aria-level={2} className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
