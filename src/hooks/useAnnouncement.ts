import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Makes a screen reader speak `message` on mount and on each change, unless it is empty. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (message !== "") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
