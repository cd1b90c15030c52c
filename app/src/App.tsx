import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './features/startup/CrashScreen';
import { PreferencesProvider } from './features/startup/PreferencesProvider';
import { SessionGate } from './features/startup/SessionGate';
import { ShopProvider } from './features/startup/ShopProvider';
import { AppNavigator } from './navigation/AppNavigator';
import { PlatformContext, type AppPlatform } from './platform/appPlatform';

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
                    <AppNavigator />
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
