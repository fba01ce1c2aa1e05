import type { TimeZone } from "../../src/core/platform/types";
import { createIanaTimeZone } from "./ianaTimeZone";

/** The phone's zone setting. */
export class FakeTimeZone implements TimeZone {
  private zone: TimeZone;

  constructor(zoneName: string) {
    this.zone = createIanaTimeZone(zoneName);
  }

  getUtcOffsetMs(timestampMs: number): number {
    return this.zone.getUtcOffsetMs(timestampMs);
  }

  setZone(zoneName: string): void {
    this.zone = createIanaTimeZone(zoneName);
  }
}
