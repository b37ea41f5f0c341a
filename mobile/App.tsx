import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/common/CrashGuard';
import { Toasts } from './src/components/common/Toasts';
import { ServicesContext } from './src/context/ServicesContext';
import { RootStack } from './src/navigation/RootStack';
import { startServices } from './src/services/appServices';
import type { Dependencies } from './src/services/dependencies';

/** Starts the app's services on what an entry point hands in, and returns its root component. */
export function createApp(dependencies: Dependencies) {
  const services = startServices(dependencies);

  function App() {
    return (
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <CrashGuard>
              <RootStack />
            </CrashGuard>
            <Toasts />
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }
  return Object.assign(App, { services });
}
