import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as ReduxProvider } from "react-redux";

import { ErrorScreen } from "@components/feedback/ErrorScreen";
import { ServicesProvider } from "@contexts/ServicesProvider";
import { SharingProvider } from "@contexts/SharingProvider";
import { ThemeProvider } from "@contexts/ThemeProvider";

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
  const isDark = useColorScheme() === "dark";
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={runtime.services}>
            <ReduxProvider store={runtime.reduxStore}>
              <ThemeProvider colorScheme={isDark ? "dark" : "light"}>
                <StatusBar style={isDark ? "light" : "dark"} />
                <StartupGate runtime={runtime}>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <SharingProvider commands={runtime.sharing}>
                      <RootNavigator />
                    </SharingProvider>
                  </ErrorBoundary>
                </StartupGate>
              </ThemeProvider>
            </ReduxProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
