import type {Device} from '@douz/app/src/device/Device';
import {directionOf} from '@douz/domain/format/language';
import {noop} from '@tanstack/react-query';
import type {AxiosAdapter} from 'axios';
import {createMemoryDevice} from '../../device/memory-device';
import type {Phone} from '../../device/phone';
import {HostedFrame} from './HostedFrame';
import {localStore} from './local-store';
import {PdfPages} from './PdfPages';

/** The in-memory device, with what a browser can really do. `SystemPrompts` draws its dialogs. */
export function createBrowserDevice(
  phone: Phone,
  connection: AxiosAdapter,
): Device {
  const device = createMemoryDevice(phone, connection, localStore);
  return {
    ...device,
    locale: {
      ...device.locale,
      apply(language) {
        document.documentElement.lang = language;
        document.documentElement.dir = directionOf(language);
      },
    },
    clipboard: {
      copy(text) {
        device.clipboard.copy(text);
        // A browser refuses the clipboard to a tab that is not in front.
        navigator.clipboard.writeText(text).catch(noop);
      },
    },
    HostedPage: props => <HostedFrame {...props} phone={phone} />,
    PdfView: PdfPages,
  };
}
