import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useDevice} from '../device/DeviceProvider';
import {targetOf} from './links';
import type {RootParams} from './params';

/** Opens a link once its screen exists: that may be after sign-in or unlock. */
export function useIncomingLinks(
  navigator: NavigationContainerRef<RootParams>,
  isLocked: boolean,
): void {
  const {links} = useDevice();
  const held = useRef<ReturnType<typeof targetOf>>(undefined);

  const follow = useEffectEvent(() => {
    const target = held.current;
    const canOpen =
      !isLocked &&
      navigator.isReady() &&
      navigator
        .getRootState()
        ?.routeNames.some(name => name === target?.screen);
    if (target && canOpen) {
      held.current = undefined;
      navigator.dispatch(target.action);
    }
  });

  useEffect(
    () =>
      links.onIncoming(url => {
        held.current = targetOf(url);
        follow();
      }),
    [links],
  );
  useEffect(() => {
    follow();
    return navigator.addListener('state', () => follow());
  }, [navigator, isLocked]);
}
