import { Provider as StoreProvider } from "jotai";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { AppIcon } from "../components/AppIcon";
import { i18n } from "../core/i18n";
import { ServicesContext } from "../hooks/useServices";
import type { AppServices } from "../services/appServices";
import { appThemes } from "../theme/theme";

const PAPER_SETTINGS = { icon: AppIcon };

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  const theme = useColorScheme() === "dark" ? appThemes.dark : appThemes.light;

  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView
            style={[styles.root, { backgroundColor: theme.colors.background }]}
          >
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                {children}
              </PaperProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
