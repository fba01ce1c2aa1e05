import path from "node:path";

import { createAccelerometer } from "../../src/core/platform/device/accelerometer";
import { buildAlarm } from "../../test/builders";
import { launchRinging } from "../../test/launchServices";
import { pressControl, renderApp } from "../../test/renderApp";

const DEFERRED_MODULES = [
  ["challenge", "src/features/challenge/challenges/"],
  ["Paywall", "src/features/purchase/"],
  ["sensor", "node_modules/react-native-sensors/"],
  ["Alarm List", "src/features/alarm/"],
  ["navigation", "node_modules/@react-navigation/"],
];

function listEvaluatedPaths(): string[] {
  return Object.keys(require.cache).map((modulePath) =>
    path.relative(".", modulePath),
  );
}

describe("a launch while a Shake alarm rings", () => {
  let pathsAfterLaunch: string[];
  let pathsAfterSolve: string[];

  // A module is evaluated once for the whole file, so the tests share one launch.
  beforeAll(async () => {
    const { phone, terminateApp } = await launchRinging({
      alarms: [buildAlarm({ challengeType: "shake" })],
      isPro: true,
    });
    terminateApp();
    // The release entry point creates this adapter at launch.
    createAccelerometer();

    await renderApp(phone);
    pathsAfterLaunch = listEvaluatedPaths();
    await pressControl("Solve to turn off");
    pathsAfterSolve = listEvaluatedPaths();
  });

  it("evaluates the Ringing Screen", () => {
    expect(pathsAfterLaunch).toContain(
      "src/features/ringing/screens/RingingScreen.tsx",
    );
  });

  it.each(DEFERRED_MODULES)("evaluates no %s module", (_name, directory) => {
    expect(
      pathsAfterLaunch.filter((modulePath) => modulePath.startsWith(directory)),
    ).toEqual([]);
  });

  it("evaluates only Shake and the Password fallback after Solve", () => {
    const challengeTypes = pathsAfterSolve.flatMap(
      (modulePath) =>
        /challenge\/challenges\/(\w+)/.exec(modulePath)?.[1] ?? [],
    );

    expect(new Set(challengeTypes)).toEqual(new Set(["shake", "password"]));
  });
});
