import { mkdir } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { hues } from "../../src/theme/palette";
import { REGULAR_VIEWPORT } from "../../test/e2e/viewports";
import { getScreenshotPath } from "./screenshotPath";

const OUTPUT_PATH = "docs/images/overview.png";
const SCREENSHOT_PATHS = [
  getScreenshotPath("390x844-light", "list"),
  getScreenshotPath("390x844-dark", "challenge-picker"),
  getScreenshotPath("390x844-dark", "ringing"),
  getScreenshotPath("390x844-dark", "practice-flappy"),
  getScreenshotPath("390x844-light", "practice-g2048"),
];
const GAP_WIDTH = 24;
const CORNER_RADIUS = 24;

function createScreenShape(attributes: string): Buffer {
  const { width, height } = REGULAR_VIEWPORT;
  const size = `width="${width}" height="${height}"`;
  return Buffer.from(
    `<svg ${size}><rect ${size} rx="${CORNER_RADIUS}" ${attributes}/></svg>`,
  );
}

/** Rounds the corners and adds an outline that shows on a light and on a dark page. */
function frameScreenshot(screenshotPath: string): Promise<Buffer> {
  return sharp(screenshotPath)
    .composite([
      {
        input: createScreenShape(
          `fill="none" stroke="${hues.slate.edge}" stroke-width="4"`,
        ),
      },
      { input: createScreenShape(""), blend: "dest-in" },
    ])
    .toBuffer();
}

async function writeOverview() {
  const screens = await Promise.all(SCREENSHOT_PATHS.map(frameScreenshot));
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await sharp(screens, {
    join: {
      across: screens.length,
      shim: GAP_WIDTH,
      background: "transparent",
    },
  })
    .png({ palette: true, effort: 10 })
    .toFile(OUTPUT_PATH);
}

void writeOverview();
