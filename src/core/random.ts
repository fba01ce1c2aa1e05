import type { RandomSource } from "./platform/types";

/** Returns an integer from `minValue` to `maxValue`, both included. */
export function getRandomInteger(
  minValue: number,
  maxValue: number,
  random: RandomSource,
): number {
  return minValue + Math.floor(random() * (maxValue - minValue + 1));
}

export function getRandomItem<Item>(
  items: readonly Item[],
  random: RandomSource,
): Item {
  if (items.length === 0) {
    throw new RangeError("items must not be empty");
  }
  return items[Math.floor(random() * items.length)];
}

/** Returns a Fisher-Yates shuffled copy of `items`. */
export function shuffleItems<Item>(
  items: readonly Item[],
  random: RandomSource,
): Item[] {
  const shuffledItems = items.slice();
  for (let index = shuffledItems.length - 1; index > 0; index--) {
    const swapIndex = getRandomInteger(0, index, random);
    const item = shuffledItems[index];
    shuffledItems[index] = shuffledItems[swapIndex];
    shuffledItems[swapIndex] = item;
  }
  return shuffledItems;
}
