import type {
  BiometricKind,
  BiometricOutcome,
  PhotoOutcome,
  PhotoSource,
  ShareOutcome,
} from '@douz/app/src/device/prompts';
import type {ForegroundState} from '@douz/app/src/device/signals';
import type {CachedFile} from '@douz/app/src/device/storage';
import type {
  DateDialogProps,
  HostedPageProps,
  PdfViewProps,
} from '@douz/app/src/device/views';
import type {Coordinates} from '@douz/domain/rules/distance';
import {focusManager} from '@tanstack/react-query';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {cities} from '../sample/cities';

/** What the phone's owner sets. */
export interface PhoneSettings {
  airplaneMode: boolean;
  /** The enrolled sensor, if there is one. */
  biometrics: BiometricKind | null;
  locationPermission: 'ask' | 'granted' | 'denied';
  /** Null when the phone cannot find itself. */
  position: Coordinates | null;
  /** Milliseconds that have passed for the phone beyond real time. */
  timeSkipped: number;
  /** Milliseconds by which the owner has set the clock wrong. */
  clockError: number;
}

export type Shared = {text: string} | {file: CachedFile; mimeType: string};

/** A system prompt, open until it is answered. */
type Prompt<Question, Answer> = Question & {answer(given: Answer): void};

export interface Prompts {
  biometricPrompt?: Prompt<{title: string; cancel: string}, BiometricOutcome>;
  locationPrompt?: Prompt<unknown, 'granted' | 'denied'>;
  photoPrompt?: Prompt<{source: PhotoSource}, PhotoOutcome>;
  shareSheet?: Prompt<Shared, ShareOutcome>;
}

/** The props of the in-memory views, while they are mounted. */
export interface Views {
  hostedPage?: HostedPageProps;
  pdfView?: PdfViewProps;
  dateDialog?: DateDialogProps;
}

export interface PhoneState extends PhoneSettings, Prompts, Views {
  languages: readonly string[];
  foreground: ForegroundState;
  brightnessRaised: boolean;
  clipboard: string;
  /** `settings:` stands for the app's page in the phone's settings. */
  openedLinks: string[];
  /** The last link that opened the app. A new object sends it again. */
  incomingLink?: {url: string};
}

export type Phone = StoreApi<PhoneState>;

export function createPhone(initial: Partial<PhoneState> = {}): Phone {
  return createStore<PhoneState>(() => ({
    airplaneMode: false,
    biometrics: null,
    locationPermission: 'ask',
    position: {lat: cities.rabat.lat, lng: cities.rabat.lng},
    timeSkipped: 0,
    clockError: 0,
    languages: ['en'],
    foreground: 'active',
    brightnessRaised: false,
    clipboard: '',
    openedLinks: [],
    ...initial,
  }));
}

/** Moves the phone's clock, and has the app look at it and at the server again. */
export function skipTime(phone: Phone, milliseconds: number): void {
  phone.setState(({timeSkipped}) => ({
    timeSkipped: timeSkipped + milliseconds,
  }));
  focusManager.onFocus();
}
