import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {CARD_GAP} from '../../theme/metrics';
import {Screen} from './Screen';
import {useScrolling, type ScrollingFrameProps} from './useScrolling';

/** A page or a form. */
export function ScrollScreen({
  children,
  ...frame
}: PropsWithChildren<ScrollingFrameProps>) {
  const scrolling = useScrolling(frame);
  return (
    <Screen {...frame}>
      <ScrollView
        {...scrolling}
        contentContainerStyle={[scrolling.contentContainerStyle, styles.page]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({page: {flexGrow: 1, gap: CARD_GAP}});
