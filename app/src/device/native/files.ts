import {SECOND} from '@douz/domain/rules/time';
import * as fs from '@dr.pogodin/react-native-fs';
import {
  DownloadError,
  type CachedFile,
  type Download,
  type FileCache,
} from '../storage';

const FOLDER = `${fs.CachesDirectoryPath}/documents`;
const TIMEOUT = 15 * SECOND;

let downloadCount = 0;

function pathOf(name: string): string {
  return `${FOLDER}/${name.replace(/[^\w.-]/g, '-')}`;
}

function fileNamed(name: string): CachedFile {
  return {name, uri: `file://${pathOf(name)}`};
}

export async function removeIfPresent(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function fetchTo(toFile: string, {url, headers}: Download) {
  const {statusCode} = await fs.downloadFile({
    fromUrl: url,
    toFile,
    headers,
    cacheable: false,
    connectionTimeout: TIMEOUT,
    readTimeout: TIMEOUT,
  }).promise;
  if (statusCode !== 200) {
    throw new DownloadError(statusCode);
  }
}

export const files: FileCache = {
  async find(name) {
    return (await fs.exists(pathOf(name))) ? fileNamed(name) : undefined;
  },

  async download(name, from) {
    // A file takes its name once it is whole, so `find` never gives half of one.
    const partial = pathOf(`${++downloadCount}.partial`);
    try {
      await fs.mkdir(FOLDER);
      await fetchTo(partial, from);
      await removeIfPresent(pathOf(name));
      await fs.moveFile(partial, pathOf(name));
      return fileNamed(name);
    } catch (error) {
      await removeIfPresent(partial);
      throw error instanceof DownloadError ? error : new DownloadError();
    }
  },

  async writeText(name, text) {
    await fs.mkdir(FOLDER);
    // Android can leave the end of a longer file that is written over.
    await removeIfPresent(pathOf(name));
    await fs.writeFile(pathOf(name), text, 'utf8');
    return fileNamed(name);
  },

  wipe: () => removeIfPresent(FOLDER),
};
