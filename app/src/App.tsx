import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen, PreferencesProvider, SessionGate } from './features/startup';
import { PlatformContext } from './hooks/usePlatform';
import type { AppPlatform } from './platform/appPlatform';
import { AppNavigator } from './shell/AppNavigator';
import { ShopProvider } from './shell/ShopProvider';

/** With Metro's inline requires, the navigator and the routes load when this renders, which is after the PIN screen. */
function DeferredNavigator(): ReactElement {
  return <AppNavigator />;
}

export function App({ platform }: { platform: AppPlatform }): ReactElement {
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferencesProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <ShopProvider>
                  <SessionGate>
                    <DeferredNavigator />
                  </SessionGate>
                </ShopProvider>
              </ErrorBoundary>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
