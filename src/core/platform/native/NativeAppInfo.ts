import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Returns the hardware model, such as "Google Pixel 9" or "iPhone17,3". */
  getDeviceModel(): string;
  /** Returns the version name and build number, such as "1.0.0 (1)". */
  getAppVersion(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeAppInfo");
