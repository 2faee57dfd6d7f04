import type {Device} from '@douz/app/src/device/Device';
import type {Signal} from '@douz/app/src/device/signals';
import type {KeyValueStore} from '@douz/app/src/device/storage';
import {AxiosError, type AxiosAdapter} from 'axios';
import {useEffect} from 'react';
import type {Phone, PhoneState, Views} from './phone';
import {promptsOf} from './prompts';
import {fileCacheOn, memoryStore} from './storage';

/** The phone's connection to a server: nothing passes in airplane mode. */
export function connectionOf(phone: Phone, server: AxiosAdapter): AxiosAdapter {
  return async config => {
    if (phone.getState().airplaneMode) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return server(config);
  };
}

function signalOf<Value>(
  phone: Phone,
  read: (state: PhoneState) => Value,
): Signal<Value> {
  return {
    current: () => read(phone.getState()),
    subscribe: listener =>
      phone.subscribe((state, before) => {
        if (read(state) !== read(before)) {
          listener(read(state));
        }
      }),
  };
}

/** A view that draws nothing and shows its props in the phone's state. */
function viewOf<Name extends keyof Views>(phone: Phone, name: Name) {
  return function RecordedView(props: NonNullable<Views[Name]>) {
    useEffect(() => {
      phone.setState({[name]: props});
      return () => phone.setState({[name]: undefined});
    });
    return null;
  };
}

/** A device with no DOM and no native module, driven through `phone`. */
export function createMemoryDevice(
  phone: Phone,
  connection: AxiosAdapter,
  openStore: (name: string) => KeyValueStore = memoryStore,
): Device {
  const open = (link: string) =>
    phone.setState(({openedLinks}) => ({openedLinks: [...openedLinks, link]}));

  return {
    storage: openStore('storage'),
    secureStorage: openStore('keychain'),
    files: fileCacheOn(openStore('files'), connection),
    online: signalOf(phone, state => !state.airplaneMode),
    foreground: signalOf(phone, state => state.foreground),
    clock: {
      wallTime() {
        const {timeSkipped, clockError} = phone.getState();
        return Date.now() + timeSkipped + clockError;
      },
      monotonicTime: () => performance.now() + phone.getState().timeSkipped,
    },
    randomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
    ...promptsOf(phone),
    locale: {preferred: () => [...phone.getState().languages], apply() {}},
    brightness: {
      raise: () => phone.setState({brightnessRaised: true}),
      restore: () => phone.setState({brightnessRaised: false}),
    },
    clipboard: {copy: clipboard => phone.setState({clipboard})},
    links: {
      async open(url) {
        open(url);
        return true;
      },
      openSettings: () => open('settings:'),
      onIncoming(listener) {
        const incoming = signalOf(phone, state => state.incomingLink);
        const tell = (link?: {url: string}) => link && listener(link.url);
        tell(incoming.current());
        return incoming.subscribe(tell);
      },
    },
    HostedPage: viewOf(phone, 'hostedPage'),
    PdfView: viewOf(phone, 'pdfView'),
    DateDialog: viewOf(phone, 'dateDialog'),
  };
}
