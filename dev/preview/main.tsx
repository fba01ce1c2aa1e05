import { createRoot } from "react-dom/client";
import { AppRegistry } from "react-native";

import appManifest from "../../app.json";
import { registerApp } from "../../src/app/registerApp";
import { DevicePanel } from "./DevicePanel";
import { PreviewPhone } from "./PreviewPhone";

const phone = new PreviewPhone();
window.addEventListener("pagehide", () => phone.saveState());

registerApp(phone.createDependencies());
AppRegistry.runApplication(appManifest.name, {
  rootTag: document.getElementById("phone"),
});
createRoot(document.getElementById("panel")!).render(
  <DevicePanel phone={phone} />,
);
