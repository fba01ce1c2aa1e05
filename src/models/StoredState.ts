import type { Alarm } from "./Alarm";
import type { Entitlement } from "./Entitlement";
import type { RingSession } from "./RingSession";
import { INITIAL_SETTINGS, type Settings } from "./Settings";

/** Everything that the app stores. An update keeps the identity of each field that it leaves unchanged. */
export interface StoredState {
  alarms: readonly Alarm[];
  /** In the order in which they opened. */
  ringSessions: readonly RingSession[];
  /** Null until Pro is granted or a restore completes. */
  entitlement: Entitlement | null;
  settings: Settings;
}

export const INITIAL_STORED_STATE: StoredState = {
  alarms: [],
  ringSessions: [],
  entitlement: null,
  settings: INITIAL_SETTINGS,
};

export function hasPro({ entitlement }: StoredState): boolean {
  return entitlement?.pro ?? false;
}

/** Returns `state` itself if `mapAlarm` returns every alarm unchanged. */
export function mapAlarms(
  state: StoredState,
  mapAlarm: (alarm: Alarm) => Alarm,
): StoredState {
  const alarms = state.alarms.map(mapAlarm);
  return alarms.every((alarm, index) => alarm === state.alarms[index])
    ? state
    : { ...state, alarms };
}

export function patchAlarm(
  state: StoredState,
  alarmId: string,
  patch: Partial<Alarm>,
): StoredState {
  return mapAlarms(state, (alarm) =>
    alarm.id === alarmId ? { ...alarm, ...patch } : alarm,
  );
}

export function patchSession(
  state: StoredState,
  sessionId: string,
  patch: Partial<RingSession>,
): StoredState {
  const ringSessions = state.ringSessions.map((session) =>
    session.id === sessionId ? { ...session, ...patch } : session,
  );
  return { ...state, ringSessions };
}

export function patchSettings(
  state: StoredState,
  patch: Partial<Settings>,
): StoredState {
  return { ...state, settings: { ...state.settings, ...patch } };
}
