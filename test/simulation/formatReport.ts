import type { Counters } from "./Counters";
import { EXCEPTION_NAMES } from "./exceptions";
import type { PlatformName } from "./phone/platforms";
import type { Failure } from "./runSimulation";

function formatRow(label: string, ...cells: (string | number)[]): string {
  const texts = cells.map((cell) => cell.toLocaleString("en-US").padStart(22));
  return `  ${label.padEnd(38)}${texts.join("")}`;
}

function formatCounts(counts: Record<string, number>): string[] {
  return Object.keys(counts)
    .sort()
    .map((name) => formatRow(name, counts[name]));
}

export function formatCounters(counters: Counters): string {
  return [
    formatRow("runs", counters.runCount),
    formatRow("occurrences that had to ring", counters.occurrenceCount),
    ...formatCounts(counters.events),
    "Steps",
    ...formatCounts(counters.steps),
    "Exceptions",
    formatRow("", "optional occurrences", "waived intervals"),
    ...EXCEPTION_NAMES.map((name) =>
      formatRow(
        name,
        counters.optionalOccurrences[name] ?? 0,
        counters.waivedIntervals[name] ?? 0,
      ),
    ),
  ].join("\n");
}

export function formatFailure(
  platformName: PlatformName,
  { seed, error }: Failure,
): string {
  return `${error.stack}\nReplay: npm run simulate -- --platform ${platformName} --replay ${seed}`;
}
