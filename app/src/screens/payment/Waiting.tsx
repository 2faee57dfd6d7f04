import {ActivityIndicator, View} from 'react-native';
import {EmptyState} from '../../components/State/EmptyState';
import {useTheme} from '../../theme/useTheme';

export function Waiting(words: {title: string; message: string}) {
  const {palette} = useTheme();
  return (
    <EmptyState
      {...words}
      art={
        <View className="rounded-full bg-violet-tint p-6">
          <ActivityIndicator
            size="large"
            aria-label={words.title}
            color={palette['violet-ink']}
          />
        </View>
      }
    />
  );
}
