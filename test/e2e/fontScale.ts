import type { Page } from "@playwright/test";

import { waitForPaint } from "./pageClock";

/** Runs in the page. Tags each text element, and returns the CSS that multiplies its size by `fontScale`. */
function createFontScaleCss(fontScale: number): string {
  // react-native-web drops the scaling props, so they are read from the element's React fiber.
  function getTextProps(element: Element) {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith("__reactFiber$"),
    );
    // Paper adds its ripple elements outside React.
    let fiber = fiberKey === undefined ? null : element[fiberKey].return;
    while (fiber !== null && typeof fiber.type !== "string") {
      if (["Text", "TextInput"].includes(fiber.type?.displayName)) {
        return fiber.memoizedProps;
      }
      fiber = fiber.return;
    }
    return null;
  }

  return [...document.querySelectorAll("main *")]
    .map((element, index) => {
      const props = getTextProps(element);
      element.setAttribute("data-element-index", String(index));
      // A phone shrinks a text with `adjustsFontSizeToFit` until it fits again.
      if (
        props === null ||
        props.allowFontScaling === false ||
        props.adjustsFontSizeToFit
      ) {
        return "";
      }
      const scale = Math.min(
        fontScale,
        props.maxFontSizeMultiplier ?? Infinity,
      );
      const { fontSize, lineHeight } = getComputedStyle(element);
      return `[data-element-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    })
    .join("");
}

/** Scales the text on screen as a phone's font size setting does. Returns a function that undoes it. */
export async function applyFontScale(page: Page, fontScale: number) {
  const styleTag = await page.addStyleTag({
    content: await page.evaluate(createFontScaleCss, fontScale),
  });
  await waitForPaint(page);
  return () => styleTag.evaluate((element: Element) => element.remove());
}
