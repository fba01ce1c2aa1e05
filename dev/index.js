import { DevSettings } from "react-native";

import { registerApp } from "../src/app/registerApp";
import { createDeviceDependencies } from "../src/core/platform/device/createDeviceDependencies";
import { BILLING_MODES, FakeBilling } from "./fakes/FakeBilling";

// The entry of a debug build: real alarms, and a fake store that the Dev Menu controls.
const dependencies = createDeviceDependencies();
const billing = new FakeBilling();
void billing.copyStoredEntitlement(dependencies.storage);

DevSettings.addMenuItem("Store: toggle Pro", () =>
  billing.setOwned(!billing.state.isOwned),
);
for (const mode of BILLING_MODES) {
  DevSettings.addMenuItem(`Store mode: ${mode}`, () => billing.setMode(mode));
}

registerApp({ ...dependencies, billing });
