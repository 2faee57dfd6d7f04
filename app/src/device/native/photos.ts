import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import type {PhotoPicker} from '../prompts';
import {removeIfPresent} from './files';

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  includeBase64: true,
  maxWidth: 800,
  maxHeight: 800,
  // Below 1, the picker encodes even a small picture anew, which drops its
  // location. Our patch makes it fail where it would give back the original.
  quality: 0.8,
};

// The one type that iOS passes on untouched.
const NOT_ENCODED_ANEW = 'image/gif';

/** On Android the picker also leaves a copy of the original in our cache. */
function removeCopies({uri, originalPath}: Asset) {
  const isOurs = originalPath?.includes(CachesDirectoryPath);
  return Promise.allSettled(
    [uri, isOurs && originalPath].map(
      copy => copy && removeIfPresent(copy.replace('file://', '')),
    ),
  );
}

export const photos: PhotoPicker = {
  async pick(source) {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const {didCancel, errorCode, assets: [asset] = []} = await launch(OPTIONS);
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (!asset) {
      return {status: errorCode === 'permission' ? 'denied' : 'unavailable'};
    }
    await removeCopies(asset);
    return asset.base64 && asset.type !== NOT_ENCODED_ANEW
      ? {status: 'picked', base64: asset.base64}
      : {status: 'unavailable'};
  },
};
