import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {SheetHost} from '../components/Sheet/SheetHost';
import {ToastHost} from '../components/Toast/ToastHost';
import {useLanguage} from '../i18n/useLanguage';
import {LockGate} from '../screens/lock/LockGate';
import {LockOffer} from '../screens/lock/LockOffer';
import {useLock} from '../screens/lock/useLock';
import {useSignedIn} from '../store/session';
import {useTheme} from '../theme/useTheme';
import {PreferenceSync} from '../utils/providers/PreferenceSync';
import type {RootParams} from './params';
import {RootStack} from './RootStack';
import {useIncomingLinks} from './useIncomingLinks';

export function Navigation() {
  const {direction} = useLanguage();
  const {scheme, palette} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {...DefaultTheme.colors, background: palette.page},
    }),
    [scheme, palette],
  );
  const isSignedIn = useSignedIn();
  const lock = useLock();
  const navigator = useNavigationContainerRef<RootParams>();
  useIncomingLinks(navigator, lock.lockedBy !== null);

  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      direction={direction}
      documentTitle={{enabled: false}}>
      {isSignedIn && <PreferenceSync />}
      <LockGate {...lock}>
        <SheetHost>
          <RootStack />
          {isSignedIn && <LockOffer />}
        </SheetHost>
        <ToastHost />
      </LockGate>
    </NavigationContainer>
  );
}
