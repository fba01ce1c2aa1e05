import { useAtomValue } from "jotai";

import { loadStatusAtom } from "../atoms/storedStateAtoms";
import { DialogHost } from "../components/DialogHost";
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
      {/* This boundary and dialog host keep errors and dialogs underneath the ringing screens. */}
      <ScreenErrorBoundary>
        <DialogHost>
          <MainContent isLoaded={loadStatus === "loaded"} />
        </DialogHost>
      </ScreenErrorBoundary>
    </RingingOverlay>
  );
}
