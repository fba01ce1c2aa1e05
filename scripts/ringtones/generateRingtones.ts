import { writeFileSync } from "node:fs";

import { WaveFile } from "wavefile";

import { RINGTONES } from "../../src/core/ringtones";
import { masterSamples } from "./mastering";
import type { Score } from "./notation";
import { arcade } from "./scores/arcade";
import { bedside } from "./scores/bedside";
import { belfry } from "./scores/belfry";
import { clatter } from "./scores/clatter";
import { dew } from "./scores/dew";
import { klaxon } from "./scores/klaxon";
import { lark } from "./scores/lark";
import { meadow } from "./scores/meadow";
import { renderNotes, SAMPLE_RATE_HZ } from "./synthesizer";

const OUTPUT_DIRECTORY = "assets/ringtones";
const CHANNEL_COUNT = 1;
const BIT_DEPTH = "16";
const SCORES: Partial<Record<string, Score>> = {
  dew,
  meadow,
  lark,
  belfry,
  arcade,
  bedside,
  clatter,
  klaxon,
};

for (const { id, file, durationSec } of RINGTONES) {
  const score = SCORES[id];
  if (!score) {
    throw new Error(`SCORES has no entry for ringtone id "${id}"`);
  }
  const samples = masterSamples(
    renderNotes(score.notes, durationSec),
    score.limitingDb,
  );
  const waveFile = new WaveFile();
  waveFile.fromScratch(CHANNEL_COUNT, SAMPLE_RATE_HZ, BIT_DEPTH, samples);
  const filePath = `${OUTPUT_DIRECTORY}/${file}`;
  writeFileSync(filePath, waveFile.toBuffer());
  console.log(`Wrote ${filePath}`);
}
