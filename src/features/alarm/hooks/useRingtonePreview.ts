import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";

import { isSessionOpenAtom } from "../../../atoms/storedStateAtoms";
import { useIsAppActive } from "../../../hooks/useIsAppActive";
import { useServices } from "../../../hooks/useServices";
import { useShowError } from "../../../hooks/useShowError";
import type { Ringtone } from "../../../models/Ringtone";

/** Plays `previewedRingtone` until it changes, an alarm rings, the app is left or the screen closes. */
export function useRingtonePreview() {
  const { ringtonePlayer } = useServices().dependencies;
  const showError = useShowError();
  const isSessionOpen = useAtomValue(isSessionOpenAtom);
  const isAppActive = useIsAppActive();
  const [previewedRingtone, setPreviewedRingtone] = useState<Ringtone | null>(
    null,
  );
  if (previewedRingtone !== null && (isSessionOpen || !isAppActive)) {
    setPreviewedRingtone(null);
  }

  useEffect(() => {
    if (previewedRingtone === null) {
      return;
    }
    ringtonePlayer.startTone(previewedRingtone.file).catch((error) => {
      setPreviewedRingtone(null);
      showError(error);
    });
    return () => ringtonePlayer.stopTone();
  }, [previewedRingtone, ringtonePlayer, showError]);

  return { previewedRingtone, setPreviewedRingtone };
}
