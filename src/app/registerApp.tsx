import { AppRegistry } from "react-native";

import appManifest from "../../app.json";
import type { AppDependencies } from "../core/platform/appDependencies";
import { AppRoot } from "./AppRoot";

export function registerApp(dependencies: AppDependencies): void {
  function PuzzlarkApp() {
    return <AppRoot dependencies={dependencies} />;
  }

  AppRegistry.registerComponent(appManifest.name, () => PuzzlarkApp);
}
