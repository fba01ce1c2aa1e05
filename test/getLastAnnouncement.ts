import { AccessibilityInfo } from "react-native";

/** Returns the latest text sent to the screen reader. React Native's Jest preset records the calls. */
export function getLastAnnouncement(): string {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock
    .lastCall[0];
}
