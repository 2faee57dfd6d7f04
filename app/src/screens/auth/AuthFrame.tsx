import type {PropsWithChildren, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {LogoLockup} from '../../assets/Logo';
import {ScrollScreen} from '../../components/Screen/ScrollScreen';
import {Text} from '../../components/Text/Text';
import {Dawn} from './Dawn';
import {useKeyboardOpen} from './useKeyboardOpen';

const SHORT_SCREEN = 700;

interface Props extends PropsWithChildren {
  heading: string;
  lead: string;
  footer: ReactNode;
  /** For a form that needs the room. */
  dense?: boolean;
}

export function AuthFrame({heading, lead, footer, dense, children}: Props) {
  const {height} = useWindowDimensions();
  const isTyping = useKeyboardOpen();
  const hasRoom = !dense && !isTyping && height >= SHORT_SCREEN;
  return (
    <ScrollScreen
      title=""
      backdrop={<Dawn />}
      headerEnd={!hasRoom && <LogoLockup height={32} />}
      footer={footer}>
      {hasRoom && (
        <View className="items-center pb-16 pt-8">
          <LogoLockup height={56} />
        </View>
      )}
      <View className="gap-1 pb-1">
        <Text role="heading" variant="figure">
          {heading}
        </Text>
        <Text colour="ink-soft">{lead}</Text>
      </View>
      {children}
    </ScrollScreen>
  );
}
