import type { NativeCheck, Platform } from "../nativeCheck";
import { checkAutolinking } from "./checkAutolinking";
import { checkBundle } from "./checkBundle";
import { checkCodegen } from "./checkCodegen";

export function createSharedChecks(platform: Platform): NativeCheck[] {
  return [
    { name: "release bundle", runCheck: () => checkBundle(platform) },
    { name: "autolinking", runCheck: () => checkAutolinking(platform) },
    { name: "codegen", runCheck: () => checkCodegen(platform) },
  ];
}
