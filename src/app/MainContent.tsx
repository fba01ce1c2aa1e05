import { useServices } from "../hooks/useServices";
import { AppNavigator } from "../navigation/AppNavigator";
import { FailureScreen } from "./FailureScreen";

interface MainContentProps {
  isLoaded: boolean;
}

/**
 * The app underneath the ringing screens. Metro evaluates the navigator's modules when this
 * component first renders, so a launch into the Ringing Screen skips them.
 */
export function MainContent({ isLoaded }: MainContentProps) {
  const { commands } = useServices();

  return isLoaded ? (
    <AppNavigator />
  ) : (
    <FailureScreen failure="loadFailed" onRetry={commands.syncState} />
  );
}
