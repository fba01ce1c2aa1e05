import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { AppDependencies } from "../core/platform/appDependencies";
import { createAppServices } from "../services/appServices";
import { AppContent } from "./AppContent";
import { AppProviders } from "./AppProviders";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";

interface AppRootProps {
  dependencies: AppDependencies;
}

export function AppRoot({ dependencies }: AppRootProps) {
  const [services] = useState(() => createAppServices(dependencies));

  useEffect(() => services.startServices(), [services]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") {
        void services.handleForeground();
      } else if (status === "background") {
        void services.handleBackground();
      }
    });
    return () => subscription.remove();
  }, [services]);

  return (
    <AppProviders services={services}>
      <ScreenErrorBoundary>
        <AppContent />
      </ScreenErrorBoundary>
    </AppProviders>
  );
}
