import * as v from "valibot";

export const timestampSchema = v.pipe(
  v.string(),
  v.check(
    (text) => !Number.isNaN(Date.parse(text)),
    "Expected an ISO 8601 timestamp",
  ),
);

export function toIsoString(timestampMs: number): string {
  return new Date(timestampMs).toISOString();
}
