import sharp from "sharp";

import {
  ICON_BACKGROUND_COLOR,
  LARK_TILES,
  MARK_SIZE,
  TILE_STROKE_WIDTH,
} from "../../assets/icon/larkGeometry";

const APP_ICON_DIRECTORY = "ios/Puzzlark/Images.xcassets/AppIcon.appiconset";
const APP_ICON_FILE_NAME = "AppIcon.png";
const APP_ICON_SIZE_PX = 1024;
/** In the mark's viewport units. */
const APP_ICON_PADDING = 17;
const LAUNCH_MARK_DIRECTORY =
  "ios/Puzzlark/Images.xcassets/LaunchMark.imageset";
const LAUNCH_MARK_SIZE_PT = 120;
const LAUNCH_MARK_IMAGES = [1, 2, 3].map((scale) => ({
  scale,
  filename: `LaunchMark@${scale}x.png`,
}));

function renderMark(sizePx: number, padding = 0) {
  const viewportSize = MARK_SIZE + 2 * padding;
  const paths = LARK_TILES.map(
    ({ color, path }) =>
      `<path d="${path}" fill="${color}" stroke="${color}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${-padding} ${-padding} ${viewportSize} ${viewportSize}"
    stroke-width="${TILE_STROKE_WIDTH}" stroke-linejoin="round">${paths.join("")}</svg>`;
  return sharp(Buffer.from(svg)).png();
}

function createContentsJson(images: Record<string, string>[]): string {
  const contents = { images, info: { author: "xcode", version: 1 } };
  return `${JSON.stringify(contents, null, 2)}\n`;
}

/** Returns file contents by path, relative to the project root. */
export async function createIosIconFiles(): Promise<
  Record<string, string | Buffer>
> {
  const files: Record<string, string | Buffer> = {
    // `flatten` also removes the alpha channel, which App Store Connect rejects.
    [`${APP_ICON_DIRECTORY}/${APP_ICON_FILE_NAME}`]: await renderMark(
      APP_ICON_SIZE_PX,
      APP_ICON_PADDING,
    )
      .flatten({ background: ICON_BACKGROUND_COLOR })
      .toBuffer(),
    [`${APP_ICON_DIRECTORY}/Contents.json`]: createContentsJson([
      {
        filename: APP_ICON_FILE_NAME,
        idiom: "universal",
        platform: "ios",
        size: `${APP_ICON_SIZE_PX}x${APP_ICON_SIZE_PX}`,
      },
    ]),
    [`${LAUNCH_MARK_DIRECTORY}/Contents.json`]: createContentsJson(
      LAUNCH_MARK_IMAGES.map(({ filename, scale }) => ({
        filename,
        idiom: "universal",
        scale: `${scale}x`,
      })),
    ),
  };
  for (const { filename, scale } of LAUNCH_MARK_IMAGES) {
    files[`${LAUNCH_MARK_DIRECTORY}/${filename}`] = await renderMark(
      LAUNCH_MARK_SIZE_PT * scale,
    ).toBuffer();
  }
  return files;
}
