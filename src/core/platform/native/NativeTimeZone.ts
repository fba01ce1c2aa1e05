import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Returns local time minus UTC at `timestampMs`, in the phone's current zone. */
  getUtcOffsetMs(timestampMs: number): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeTimeZone");
