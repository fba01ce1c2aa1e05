import type { KeyValueStorage } from "../../src/core/platform/types";
import {
  serializeValue,
  STORAGE_KEY_BY_FIELD,
} from "../../src/core/storage/storageFormat";
import type { StoredState } from "../../src/models/StoredState";

export class FakeStorage implements KeyValueStorage {
  readonly values: Record<string, string> = {};
  /** The keys of each successful write. */
  readonly writes: string[][] = [];
  failsReads = false;
  failsWrites = false;

  async getMany(keys: string[]) {
    if (this.failsReads) {
      throw new Error("Storage read failed");
    }
    return Object.fromEntries(
      keys.map((key) => [key, this.values[key] ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    if (this.failsWrites) {
      throw new Error("Storage write failed");
    }
    Object.assign(this.values, entries);
    this.writes.push(Object.keys(entries));
  }

  readField<Field extends keyof StoredState>(field: Field): StoredState[Field] {
    return JSON.parse(this.values[STORAGE_KEY_BY_FIELD[field]] ?? "{}").data;
  }

  writeField(field: keyof StoredState, data: unknown) {
    this.values[STORAGE_KEY_BY_FIELD[field]] = serializeValue(data);
  }
}
