import type {ActivityIcon} from '@douz/domain/contracts/catalogue';
import {useState, type PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ActivityArt} from '../../../assets/activities/ActivityArt';
import {Screen} from '../../../components/Screen/Screen';
import {
  useScrolling,
  type ScrollingFrameProps,
} from '../../../components/Screen/useScrolling';
import {useOnline} from '../../../utils/hooks/connection';

/** The header's height, and as much of the picture as the panel's corners cover. */
const HIDDEN_OF_ART = 68 + 28;

interface Props extends ScrollingFrameProps, PropsWithChildren {
  icon: ActivityIcon;
}

/** A page that slides up over a picture. Once it has, the header takes the title. */
export function ArtScreen({icon, title, children, ...frame}: Props) {
  const {top} = useSafeAreaInsets();
  const scrolling = useScrolling(frame);
  const [panelTop, setPanelTop] = useState(Infinity);
  const [isCovered, setCovered] = useState(false);
  // The Offline banner would lie across the picture.
  const hasArt = useOnline();

  return (
    <Screen
      {...frame}
      title={isCovered ? title : ''}
      backdrop={
        hasArt &&
        !isCovered && (
          <View className="absolute inset-0">
            <View className="column">
              <ActivityArt icon={icon} />
            </View>
          </View>
        )
      }>
      <ScrollView
        {...scrolling}
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          setCovered(nativeEvent.contentOffset.y > panelTop)
        }>
        {hasArt && (
          <View className="-mx-5" style={{marginTop: -top - HIDDEN_OF_ART}}>
            <View className="aspect-[4/3] w-full" />
          </View>
        )}
        <View
          onLayout={({nativeEvent}) => setPanelTop(nativeEvent.layout.y)}
          className="-mx-5 gap-4 rounded-t-3xl bg-page px-5 pt-6">
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
