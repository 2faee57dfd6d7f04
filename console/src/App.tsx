import {QueryClientProvider} from '@tanstack/react-query';
import {RouterProvider} from 'react-router/dom';
import {ToastHost} from './components/Toast/ToastHost';
import {Translated} from './i18n/Translated';
import {router} from './navigation/router';
import {useAppliedTheme} from './theme/useAppliedTheme';
import {queryClient} from './utils/query/client';

export function App() {
  useAppliedTheme();
  return (
    <Translated>
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
      <ToastHost />
    </Translated>
  );
}
