import {codeForStatus} from '@douz/domain/client/answers';
import type {AxiosInstance} from 'axios';
import {fromByteArray} from 'base64-js';
import {getDevice} from '../../device/DeviceProvider';
import {DownloadError, type CachedFile} from '../../device/storage';
import {ApiError} from './ApiError';
import {bearer, fail} from './session';

export async function downloadBase64(
  http: AxiosInstance,
  path: string,
): Promise<string> {
  const {data} = await http.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
  });
  return fromByteArray(new Uint8Array(data));
}

/** Has the phone write a file straight to its cache. It fails like any other call. */
export async function downloadFile(
  http: AxiosInstance,
  path: string,
  name: string,
): Promise<CachedFile> {
  const sentBearer = bearer();
  try {
    return await getDevice().files.download(name, {
      url: http.getUri({url: path}),
      headers: sentBearer ? {Authorization: sentBearer} : {},
    });
  } catch (cause) {
    if (!(cause instanceof DownloadError)) {
      throw cause;
    }
    fail(
      new ApiError(cause.status ? codeForStatus(cause.status) : 'offline'),
      sentBearer,
    );
  }
}
