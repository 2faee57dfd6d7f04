import './global.css';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {CrashScreen} from './src/components/State/CrashScreen';
import type {Device} from './src/device/Device';
import {DeviceProvider} from './src/device/DeviceProvider';
import {Translated} from './src/i18n/Translated';
import {Navigation} from './src/navigation/Navigation';
import type {Backend} from './src/services/backend';
import {ThemedRoot} from './src/theme/ThemedRoot';
import {DataProvider} from './src/utils/providers/DataProvider';
import {SavedSettings} from './src/utils/providers/SavedSettings';

export function App({backend, device}: {backend: Backend; device: Device}) {
  return (
    <DeviceProvider device={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <SavedSettings>
            <Translated>
              <ThemedRoot>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <DataProvider backend={backend}>
                    <Navigation />
                  </DataProvider>
                </ErrorBoundary>
              </ThemedRoot>
            </Translated>
          </SavedSettings>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceProvider>
  );
}
