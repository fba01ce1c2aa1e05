export interface WidgetSnapshot {
  /** An ISO 8601 timestamp, or null when no alarm is set. */
  nextFireAt: string | null;
  name: string;
}
