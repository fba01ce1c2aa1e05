import type { StoredState } from "../../models/StoredState";
import type { KeyValueStorage } from "../platform/types";
import {
  parseStorage,
  serializeValue,
  STORAGE_KEY_BY_FIELD,
} from "./storageFormat";

const FIELDS = Object.keys(STORAGE_KEY_BY_FIELD) as (keyof StoredState)[];

interface StateRepository {
  readState(): Promise<StoredState>;
  /** Writes, in one call, each field of `state` that differs from the last successful write. */
  writeState(state: StoredState): Promise<void>;
  /** Makes the change from `previousState` to `state` cause no write of the ring sessions. */
  skipSessionWrite(previousState: StoredState, state: StoredState): void;
}

export function createStateRepository(
  storage: KeyValueStorage,
): StateRepository {
  let writtenState: Partial<StoredState> = {};
  let unreadableCopies: Record<string, string> = {};

  return {
    async readState() {
      const values = await storage.getMany(Object.values(STORAGE_KEY_BY_FIELD));
      const { state, unreadableFields } = parseStorage(values);
      writtenState = { ...state };
      for (const field of unreadableFields) {
        const key = STORAGE_KEY_BY_FIELD[field];
        unreadableCopies[`${key}:unreadable`] = values[key] ?? "";
        delete writtenState[field];
        // The settings hold the new `hasUnreadableData` flag.
        delete writtenState.settings;
      }
      return state;
    },

    async writeState(state) {
      if (Object.keys(unreadableCopies).length > 0) {
        await storage.setMany(unreadableCopies);
        unreadableCopies = {};
      }
      const changedEntries = FIELDS.filter(
        (field) => state[field] !== writtenState[field],
      ).map((field) => [
        STORAGE_KEY_BY_FIELD[field],
        serializeValue(state[field]),
      ]);
      if (changedEntries.length > 0) {
        await storage.setMany(Object.fromEntries(changedEntries));
        writtenState = { ...state };
      }
    },

    skipSessionWrite(previousState, state) {
      if (writtenState.ringSessions === previousState.ringSessions) {
        writtenState.ringSessions = state.ringSessions;
      }
    },
  };
}
