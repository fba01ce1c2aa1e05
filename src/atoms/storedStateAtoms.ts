import { atom } from "jotai";

import { getActiveSession } from "../core/ringing/sessionQueue";
import { hasPro, INITIAL_STORED_STATE } from "../models/StoredState";

/** Written only by the command runner. */
export const storedStateAtom = atom(INITIAL_STORED_STATE);
/** While it is `failed`, `storedStateAtom` holds only the sessions opened since launch. */
export const loadStatusAtom = atom<"loading" | "loaded" | "failed">("loading");

export const savedAlarmsAtom = atom((get) => get(storedStateAtom).alarms);
export const ringSessionsAtom = atom(
  (get) => get(storedStateAtom).ringSessions,
);
export const userSettingsAtom = atom((get) => get(storedStateAtom).settings);
export const isProAtom = atom((get) => hasPro(get(storedStateAtom)));
export const activeSessionAtom = atom((get) =>
  getActiveSession(get(storedStateAtom)),
);
export const isSessionOpenAtom = atom((get) => get(activeSessionAtom) !== null);
