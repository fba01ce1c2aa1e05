import { registerApp } from "./src/app/registerApp";
import { createDeviceDependencies } from "./src/core/platform/device/createDeviceDependencies";

registerApp(createDeviceDependencies());
