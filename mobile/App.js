import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import CrashFallback from "./components/App/CrashFallback";
import RuntimeProvider from "./components/App/RuntimeProvider";
import AppToastProvider from "./components/ui/AppToastProvider";
import { DeviceServicesContext } from "./context/DeviceServicesContext";
import { i18n } from "./locales";
import AppNavigation from "./navigation/AppNavigation";
import { createLinking } from "./navigation/linking";
import { colors } from "./styles/tokens";

export default function App({ deviceServices }) {
  const [linking] = useState(() => createLinking(deviceServices.links));
  return (
    <DeviceServicesContext value={deviceServices}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="dark" />
              <AppToastProvider>
                <RuntimeProvider>
                  <ErrorBoundary
                    FallbackComponent={CrashFallback}
                    onError={(error) => deviceServices.crashReporter.recordError(error)}
                  >
                    <AppNavigation linking={linking} />
                  </ErrorBoundary>
                </RuntimeProvider>
              </AppToastProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </DeviceServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
