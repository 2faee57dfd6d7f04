import {Linking} from 'react-native';
import type {Device} from '../Device';

export const links: Device['links'] = {
  open: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings() {
    void Linking.openSettings();
  },
  onIncoming(listener) {
    void Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
