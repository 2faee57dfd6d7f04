// What the member can turn down. A refusal is an outcome: none of these rejects.
import type {Coordinates} from '@douz/domain/rules/distance';
import type {CachedFile} from './storage';

/** `biometrics` is Android, which does not say which sensor it will use. */
export type BiometricKind = 'faceId' | 'touchId' | 'biometrics';

/** `unavailable` covers a sensor locked after too many tries. */
export type BiometricOutcome =
  'confirmed' | 'failed' | 'cancelled' | 'unavailable';

export interface Biometrics {
  enrolled(): Promise<BiometricKind | undefined>;
  prompt(texts: {title: string; cancel: string}): Promise<BiometricOutcome>;
}

export type LocationOutcome =
  | {status: 'found'; coordinates: Coordinates}
  | {status: 'denied' | 'unavailable'};

export interface Locator {
  /** Asks for permission if need be, then reads an approximate position. */
  locate(): Promise<LocationOutcome>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoOutcome =
  | {status: 'picked'; base64: string}
  | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface PhotoPicker {
  /** A small picture that says nothing of where it was taken. */
  pick(source: PhotoSource): Promise<PhotoOutcome>;
}

export type ShareOutcome = 'shared' | 'dismissed' | 'unavailable';

export interface Sharing {
  shareText(text: string): Promise<ShareOutcome>;
  shareFile(file: CachedFile, mimeType: string): Promise<ShareOutcome>;
}
