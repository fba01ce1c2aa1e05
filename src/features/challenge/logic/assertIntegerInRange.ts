/** Throws a `RangeError` unless `value` is an integer from `minValue` to `maxValue`, both included. */
export function assertIntegerInRange(
  parameterName: string,
  value: number,
  minValue: number,
  maxValue: number,
): void {
  if (!Number.isInteger(value) || value < minValue || value > maxValue) {
    throw new RangeError(
      `${parameterName} must be an integer between ${minValue} and ${maxValue}, received ${value}`,
    );
  }
}
