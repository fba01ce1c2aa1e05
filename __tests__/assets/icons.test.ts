import { readFileSync } from "node:fs";

import sharp from "sharp";

import { MARK_RADIUS, MARK_SIZE } from "../../assets/icon/larkGeometry";
import { createAndroidIconFiles } from "../../scripts/icons/androidIcons";

const CATALOG_DIRECTORY = "ios/Puzzlark/Images.xcassets";

describe("committed icons", () => {
  it.each(Object.entries(createAndroidIconFiles()))(
    "%s matches the mark's geometry",
    (filePath, expectedContent) => {
      expect(readFileSync(filePath, "utf8")).toBe(expectedContent);
    },
  );

  it("has a 1024 px App Store icon without alpha", async () => {
    const metadata = await sharp(
      `${CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    ).metadata();

    expect(metadata).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  it("draws nothing outside MARK_RADIUS", async () => {
    const { data: alphaValues, info } = await sharp(
      `${CATALOG_DIRECTORY}/LaunchMark.imageset/LaunchMark@3x.png`,
    )
      .extractChannel("alpha")
      .raw()
      .toBuffer({ resolveWithObject: true });
    const centerPx = (info.width - 1) / 2;
    const radiusPx = (MARK_RADIUS / MARK_SIZE) * info.width;

    const outerAlphaValues = alphaValues.filter(
      (_, index) =>
        Math.hypot(
          (index % info.width) - centerPx,
          Math.floor(index / info.width) - centerPx,
        ) > radiusPx,
    );

    expect(new Set(outerAlphaValues)).toEqual(new Set([0]));
  });
});
