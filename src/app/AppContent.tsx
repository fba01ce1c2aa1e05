import { useAtomValue } from "jotai";
import { Portal } from "react-native-paper";

import { loadStatusAtom } from "../atoms/storedStateAtoms";
import { RingingOverlay } from "../features/ringing/components/RingingOverlay";
import { MainContent } from "./MainContent";
import { ScreenErrorBoundary } from "./ScreenErrorBoundary";

export function AppContent() {
  const loadStatus = useAtomValue(loadStatusAtom);

  // The app may be over the Lock Screen, so nothing renders until the sessions are known.
  if (loadStatus === "loading") {
    return null;
  }
  return (
    <RingingOverlay>
      {/* This boundary and portal host keep errors and dialogs underneath the ringing screens. */}
      <ScreenErrorBoundary>
        <Portal.Host>
          <MainContent isLoaded={loadStatus === "loaded"} />
        </Portal.Host>
      </ScreenErrorBoundary>
    </RingingOverlay>
  );
}
