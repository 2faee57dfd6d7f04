import {App} from '@douz/app/App';
import type {Backend} from '@douz/app/src/services/backend';
import {createHttpClient} from '@douz/app/src/services/http/createHttpClient';
import {found} from '@douz/domain/failures/refusal';
import type {AxiosAdapter} from 'axios';
import {lazy, type ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import type {Backstage} from '../backstage/backstage';
import {connectionOf} from '../device/memory-device';
import {createControls} from './controls';
import {createBrowserDevice} from './device/browser-device';
import {createBrowserPhone} from './device/browser-phone';
import {SystemPrompts} from './system/SystemPrompts';
import {useMediaQuery} from './useMediaQuery';
import './page.css';

interface Setup {
  isInMemory: boolean;
  server: AxiosAdapter;
  backstage: Backstage;
  paymentsOver(http: Backend['http']): Backend['payments'];
}

const Panel = lazy(
  () => import(/* webpackChunkName: "panel" */ '../panel/Panel'),
);

function PanelIfWide(props: Pick<Setup, 'isInMemory'>) {
  return useMediaQuery('(min-width: 840px)') && <Panel {...props} />;
}

function show(elementId: string, content: ReactNode): void {
  createRoot(found(document.getElementById(elementId))).render(content);
}

export function mount({
  isInMemory,
  server,
  backstage,
  paymentsOver,
}: Setup): void {
  const phone = createBrowserPhone();
  const adapter = connectionOf(phone, server);
  const http = createHttpClient({baseURL: location.origin, adapter});
  const backend = {http, payments: paymentsOver(http)};
  window.douz = createControls(phone, backstage);

  show(
    'app',
    <App backend={backend} device={createBrowserDevice(phone, adapter)} />,
  );
  show('system', <SystemPrompts phone={phone} />);
  show('panel', <PanelIfWide isInMemory={isInMemory} />);
}
