import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as ReduxProvider } from "react-redux";

import { ErrorScreen } from "@components/feedback/ErrorScreen";
import { AppearanceProvider } from "@contexts/AppearanceProvider";
import { ICloudProvider } from "@contexts/ICloudProvider";
import { LocaleProvider } from "@contexts/LocaleProvider";
import { ServicesProvider } from "@contexts/ServicesProvider";
import { SharingProvider } from "@contexts/SharingProvider";

import { RootNavigator } from "./RootNavigator";
import type { Runtime } from "./runtime";
import { StartupGate } from "./StartupGate";

void preventAutoHideAsync();

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="Punnet couldn't show this screen. Your lists are still on this phone."
      onRetry={resetErrorBoundary}
    />
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={runtime.services}>
            <ReduxProvider store={runtime.reduxStore}>
              <AppearanceProvider>
                <StartupGate runtime={runtime}>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <SharingProvider commands={runtime.sharing}>
                      <ICloudProvider commands={runtime.iCloud}>
                        <LocaleProvider>
                          <RootNavigator />
                        </LocaleProvider>
                      </ICloudProvider>
                    </SharingProvider>
                  </ErrorBoundary>
                </StartupGate>
              </AppearanceProvider>
            </ReduxProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
