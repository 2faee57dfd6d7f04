import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type PropsWithChildren} from 'react';
import {createServices, type Backend} from '../../services/backend';
import {ServicesContext} from '../hooks/services';
import {createQueryClient} from '../query/client';
import {FetchAhead} from './FetchAhead';
import {useDeviceSignals} from './useDeviceSignals';
import {useSavedData} from './useSavedData';

/** Shows its children once the session and the cache are read. It waits on no request. */
export function DataProvider({
  backend,
  children,
}: PropsWithChildren<{backend: Backend}>) {
  const [client] = useState(createQueryClient);
  const [services] = useState(() => createServices(backend));
  const {isRestored} = useSavedData(client);
  useDeviceSignals(services);

  return (
    isRestored && (
      <ServicesContext value={services}>
        <QueryClientProvider client={client}>
          {children}
          <FetchAhead />
        </QueryClientProvider>
      </ServicesContext>
    )
  );
}
