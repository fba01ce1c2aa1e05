/** `variantName` names the size and colour scheme, such as "390x844-dark". */
export function getScreenshotPath(
  variantName: string,
  sceneName: string,
): string {
  return `build/screenshots/${variantName}/${sceneName}.png`;
}
