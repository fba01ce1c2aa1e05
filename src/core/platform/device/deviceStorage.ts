import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "../types";

/** Renaming the database orphans every user's data. */
const DATABASE_NAME = "puzzlark";

/** Each `setMany` is one SQLite transaction. The library excludes the database from iOS backups. */
export function createDeviceStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
