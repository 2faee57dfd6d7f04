import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../Text/Text';

interface Props extends PropsWithChildren {
  art: ReactNode;
  title: string;
  message?: string;
}

/** A picture, a sentence and, as children, what to do next. */
export function EmptyState({art, title, message, children}: Props) {
  return (
    <View className="grow items-center justify-center gap-4 py-6">
      {art}
      <View className="w-full max-w-80 gap-2">
        <Text variant="heading" centred>
          {title}
        </Text>
        {message ? (
          <Text colour="ink-soft" centred>
            {message}
          </Text>
        ) : null}
      </View>
      {children && (
        <View className="w-full max-w-80 gap-2 pt-2">{children}</View>
      )}
    </View>
  );
}
