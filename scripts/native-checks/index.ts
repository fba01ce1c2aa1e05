// Usage: npm run check:native [-- android|ios]
import { ANDROID_CHECKS } from "./android";
import { IOS_CHECKS } from "./ios";
import type { NativeCheck, Platform } from "./nativeCheck";
import { createSharedChecks } from "./shared";

const PLATFORMS: Platform[] = ["android", "ios"];

/** These run after the shared checks, so they can read the codegen output. */
const PLATFORM_CHECKS: Record<Platform, NativeCheck[]> = {
  android: ANDROID_CHECKS,
  ios: IOS_CHECKS,
};

function selectPlatforms(argument: string | undefined): Platform[] {
  if (argument === undefined) {
    return PLATFORMS;
  }
  const platform = PLATFORMS.find((name) => name === argument);
  if (platform === undefined) {
    throw new Error(`platform must be android or ios, received ${argument}`);
  }
  return [platform];
}

async function main(): Promise<void> {
  for (const platform of selectPlatforms(process.argv[2])) {
    const checks = [
      ...createSharedChecks(platform),
      ...PLATFORM_CHECKS[platform],
    ];
    for (const { name, runCheck } of checks) {
      try {
        console.log(`PASS ${platform} ${name}: ${await runCheck()}`);
      } catch (error) {
        console.error(`FAIL ${platform} ${name}: ${error}`);
        process.exitCode = 1;
      }
    }
  }
}

void main();
