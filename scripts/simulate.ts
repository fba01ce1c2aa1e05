import { fork } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { parseArgs } from "node:util";

import * as v from "valibot";

import { formatCounters, formatFailure } from "../test/simulation/formatReport";
import {
  PLATFORM_NAMES,
  type PlatformName,
} from "../test/simulation/phone/platforms";
import { runBatch, runSeed } from "../test/simulation/runSimulation";

// jotai reads `process.env` on every atom access, and Node serves each read through a native call.
process.env = { ...process.env };

const integerSchema = v.pipe(v.string(), v.digits(), v.transform(Number));

const options = v.parse(
  v.object({
    platform: v.optional(v.picklist(PLATFORM_NAMES)),
    occurrences: v.optional(integerSchema, "100000"),
    seed: v.optional(integerSchema, String(randomInt(1e9))),
    replay: v.optional(integerSchema),
  }),
  parseArgs({
    options: {
      platform: { type: "string" },
      occurrences: { type: "string" },
      seed: { type: "string" },
      replay: { type: "string" },
    },
  }).values,
);

async function replaySeed(platformName: PlatformName, seed: number) {
  const failure = await runSeed({ platformName }, seed, { shouldShrink: true });
  console.log(
    failure === null
      ? `${platformName}: seed ${seed} has no violation`
      : `${platformName}: ${failure.error.stack}\nSteps: ${failure.counterexample}`,
  );
  return failure === null;
}

async function simulatePlatform(platformName: PlatformName) {
  const { seed, occurrences } = options;
  console.log(`${platformName}: ${occurrences} occurrences from seed ${seed}`);
  const { counters, failure } = await runBatch(
    { platformName },
    seed,
    occurrences,
  );
  const { user, system } = process.cpuUsage();
  const duration = `${Math.round(process.uptime())} s (CPU ${Math.round((user + system) / 1e6)} s)`;
  console.log(`\n${platformName}\n${formatCounters(counters)}`);
  console.log(
    failure === null
      ? `${platformName}: no violation in ${duration}`
      : formatFailure(platformName, failure),
  );
  return failure === null;
}

/** Runs this script once for each platform, in parallel. */
async function forkPlatforms() {
  const exits = PLATFORM_NAMES.map((platformName) => {
    const args = [...process.argv.slice(2), "--platform", platformName];
    return once(fork(__filename, args), "exit");
  });
  return (await Promise.all(exits)).every(([exitCode]) => exitCode === 0);
}

function runSelectedMode(): Promise<boolean> {
  const { platform, replay } = options;
  if (platform === undefined) {
    return forkPlatforms();
  }
  return replay === undefined
    ? simulatePlatform(platform)
    : replaySeed(platform, replay);
}

void runSelectedMode().then((hasPassed) => {
  process.exitCode = hasPassed ? 0 : 1;
});
