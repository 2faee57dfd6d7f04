import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../Text/Text';
import {InnerHeader} from './InnerHeader';
import {OfflineBanner} from './OfflineBanner';
import {useBottomRoom} from './useBottomRoom';

export interface FrameProps {
  /** An inner screen's title, beside a back button. */
  title?: string;
  /** A tab's heading. */
  heading?: string;
  /** A header of the screen's own. */
  header?: ReactNode;
  headerEnd?: ReactNode;
  onBack?: () => void;
  backdrop?: ReactNode;
  /** Stays under the header while the page scrolls. */
  pinned?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** The frame of every screen: safe areas, header, Offline banner and keyboard. */
export function Screen({
  title,
  heading,
  header,
  headerEnd,
  onBack,
  backdrop,
  pinned,
  footer,
  children,
}: PropsWithChildren<FrameProps>) {
  const insets = useSafeAreaInsets();
  const bottomRoom = useBottomRoom();
  return (
    <View className="flex-1 bg-page">
      {backdrop}
      {/* Edge to edge, Android no longer resizes the window for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -insets.bottom : 0}
        className="flex-1">
        <View className="column flex-1" style={{paddingTop: insets.top}}>
          {header}
          {title !== undefined && (
            <InnerHeader title={title} end={headerEnd} onBack={onBack} />
          )}
          {heading !== undefined && (
            <View className="min-h-[72px] flex-row items-center gap-3 px-5 py-3">
              <Text variant="heading" className="flex-1">
                {heading}
              </Text>
              {headerEnd}
            </View>
          )}
          <OfflineBanner />
          {pinned && <View className="gap-3 px-5 pb-3">{pinned}</View>}
          <View className="flex-1">{children}</View>
          {footer && (
            <View
              className="gap-2 px-5 pt-3"
              style={{paddingBottom: bottomRoom}}>
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
