import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import type {Device} from '../Device';
import {AndroidDateDialog} from './AndroidDateDialog';
import {biometrics} from './biometrics';
import {brightness} from './brightness';
import {files} from './files';
import {foreground} from './foreground';
import {HostedPage} from './HostedPage';
import {IosDateDialog} from './IosDateDialog';
import {links} from './links';
import {locale} from './locale';
import {location} from './location';
import {watchOnline} from './online';
import {PdfView} from './PdfView';
import {photos} from './photos';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';

// React Native's types leave these globals out.
declare const performance: {now(): number};
declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

export function createNativeDevice(serverUrl: string): Device {
  return {
    storage: createAsyncStorage('douz'),
    secureStorage,
    files,
    online: watchOnline(serverUrl),
    foreground,
    clock: {wallTime: Date.now, monotonicTime: () => performance.now()},
    randomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
    biometrics,
    location,
    photos,
    sharing,
    locale,
    brightness,
    clipboard: {copy: text => Clipboard.setString(text)},
    links,
    HostedPage,
    PdfView,
    DateDialog: Platform.OS === 'ios' ? IosDateDialog : AndroidDateDialog,
  };
}
