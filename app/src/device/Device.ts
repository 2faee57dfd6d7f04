import type {Language} from '@douz/domain/contracts/values';
import type {ComponentType} from 'react';
import type {Biometrics, Locator, PhotoPicker, Sharing} from './prompts';
import type {DeviceClock, ForegroundState, Signal} from './signals';
import type {FileCache, KeyValueStore} from './storage';
import type {DateDialogProps, HostedPageProps, PdfViewProps} from './views';

/** All that the app asks of the phone. The entry point hands it to the root. */
export interface Device {
  storage: KeyValueStore;
  /** The keychain. It outlives an uninstall, and rejects while unavailable. */
  secureStorage: KeyValueStore;
  files: FileCache;

  online: Signal<boolean>;
  foreground: Signal<ForegroundState>;
  clock: DeviceClock;
  randomBytes(length: number): Uint8Array;

  biometrics: Biometrics;
  location: Locator;
  photos: PhotoPicker;
  sharing: Sharing;

  locale: {
    /** Language tags, the favourite first. */
    preferred(): string[];
    /** Tells the platform's own views which way the app now reads. */
    apply(language: Language): void;
  };
  /** Best effort: a card shows at any brightness. */
  brightness: {raise(): void; restore(): void};
  clipboard: {copy(text: string): void};
  links: {
    /** False when no app on the phone takes the address. */
    open(url: string): Promise<boolean>;
    openSettings(): void;
    /** Tells of the link that launched the app, then of each later one. */
    onIncoming(listener: (url: string) => void): () => void;
  };

  HostedPage: ComponentType<HostedPageProps>;
  PdfView: ComponentType<PdfViewProps>;
  DateDialog: ComponentType<DateDialogProps>;
}
