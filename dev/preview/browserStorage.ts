import type { KeyValueStorage } from "../../src/core/platform/types";

export const browserStorage: KeyValueStorage = {
  async getMany(keys) {
    return Object.fromEntries(
      keys.map((key) => [key, localStorage.getItem(key)]),
    );
  },

  async setMany(entries) {
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(key, value),
    );
  },
};
