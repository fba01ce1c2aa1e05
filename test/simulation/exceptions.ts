/** The only cases in which the simulation waives a check. docs/simulation.md defines each one. */
export const EXCEPTION_NAMES = [
  "phoneOff",
  "permissionRevoked",
  "killBeforeNativeCall",
  "storageUnreadable",
  "confirmationNotStored",
  "wrongClock",
  "androidProcessRestart",
  "iosAlertRestart",
  "iosUnreportedStop",
  "iosLateStop",
  "iosReplayedStop",
  "iosTimeChange",
] as const;

export type ExceptionName = (typeof EXCEPTION_NAMES)[number];
