import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { useServices } from "../hooks/useServices";
import { FailureScreen } from "./FailureScreen";

interface ScreenErrorBoundaryProps {
  children: ReactNode;
}

function renderFailure({ resetErrorBoundary }: FallbackProps) {
  return <FailureScreen failure="screenFailed" onRetry={resetErrorBoundary} />;
}

/** Reports a render error in `children` and offers to mount them again. */
export function ScreenErrorBoundary({ children }: ScreenErrorBoundaryProps) {
  const { crashReporter } = useServices().dependencies;

  return (
    <ErrorBoundary
      fallbackRender={renderFailure}
      onError={(error) => crashReporter.record(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
