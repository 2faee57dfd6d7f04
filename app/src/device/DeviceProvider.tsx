import {useLayoutEffect, type PropsWithChildren} from 'react';
import {create} from 'zustand';
import type {Device} from './Device';

// A store rather than a context, so that other stores can read it too.
const useHandedIn = create<{device?: Device}>(() => ({}));

function required(device: Device | undefined): Device {
  if (!device) {
    throw new Error('The device was used before DeviceProvider mounted');
  }
  return device;
}

/** Shows its children once `useDevice` and `getDevice` answer with `device`. */
export function DeviceProvider({
  device,
  children,
}: PropsWithChildren<{device: Device}>) {
  const isHandedIn = useHandedIn(state => state.device === device);
  useLayoutEffect(() => useHandedIn.setState({device}), [device]);
  return isHandedIn ? children : null;
}

export function useDevice(): Device {
  return required(useHandedIn(state => state.device));
}

/** For code outside React. Call it when needed, never at import. */
export function getDevice(): Device {
  return required(useHandedIn.getState().device);
}
