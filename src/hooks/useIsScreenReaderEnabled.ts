import { useEffect, useState } from "react";

import { useServices } from "./useServices";

export function useIsScreenReaderEnabled(): boolean {
  const { crashReporter, screenReader } = useServices().dependencies;
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    screenReader
      .isEnabled()
      .then(setIsEnabled, (error) => crashReporter.record(error));
    return screenReader.addChangeListener(setIsEnabled);
  }, [crashReporter, screenReader]);

  return isEnabled;
}
