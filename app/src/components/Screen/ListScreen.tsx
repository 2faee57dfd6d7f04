import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {Screen} from './Screen';
import {useScrolling, type ScrollingFrameProps} from './useScrolling';

type Props<Item> = ScrollingFrameProps &
  Omit<FlashListProps<Item>, 'onRefresh'> & {ref?: Ref<FlashListRef<Item>>};

// A list that is sorted or filtered afresh must not follow its old first row.
const UNANCHORED = {disabled: true};

function Gap() {
  return <View className="h-4" />;
}

export function ListScreen<Item>({
  title,
  heading,
  header,
  headerEnd,
  onBack,
  backdrop,
  pinned,
  footer,
  onRefresh,
  ...list
}: Props<Item>) {
  const scrolling = useScrolling({footer, onRefresh});
  return (
    <Screen
      {...{
        title,
        heading,
        header,
        headerEnd,
        onBack,
        backdrop,
        pinned,
        footer,
      }}>
      <FlashList
        ItemSeparatorComponent={Gap}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardDismissMode="on-drag"
        {...scrolling}
        contentContainerStyle={[
          scrolling.contentContainerStyle,
          !list.data?.length && styles.empty,
        ]}
        {...list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({empty: {flexGrow: 1}});
