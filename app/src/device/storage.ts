export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface CachedFile {
  name: string;
  uri: string;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
}

/** `status` is the server's refusal. Without it, no whole answer came. */
export class DownloadError extends Error {
  readonly status?: number;

  constructor(status?: number) {
    super(status ? `The server answered ${status}` : 'The download failed');
    this.status = status;
  }
}

/** Private files, which the system may delete when it runs short of space. */
export interface FileCache {
  find(name: string): Promise<CachedFile | undefined>;
  /** Rejects with a `DownloadError`, and then keeps nothing. */
  download(name: string, from: Download): Promise<CachedFile>;
  writeText(name: string, text: string): Promise<CachedFile>;
  wipe(): Promise<void>;
}
