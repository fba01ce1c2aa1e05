import type { AppStore } from "../atoms/appStore";
import {
  activeSessionAtom,
  loadStatusAtom,
  storedStateAtom,
} from "../atoms/storedStateAtoms";
import type { AppDependencies } from "../core/platform/appDependencies";
import { getMuteDeadlineMs } from "../core/ringing/ringSessionReducer";
import { applyRingEvent } from "../core/ringing/sessionQueue";
import { createSerialQueue } from "../core/serialQueue";
import type { StateUpdate } from "../core/stateUpdate";
import { createStateRepository } from "../core/storage/stateRepository";
import { CommandError } from "./CommandError";
import { createSystemReconciler } from "./systemReconciler";

const RETRY_DELAY_MS = 2000;

/** The one write path. Its commands run one at a time. */
export interface CommandRunner {
  /** Loads storage if that has not succeeded yet, rereads the system's state and reconciles. */
  syncState(): Promise<void>;
  /** Applies `update` only if its result can be stored. Rejects with `CommandError` otherwise. */
  runEdit(update: StateUpdate): Promise<void>;
  /** Applies `update` even if storage fails. The next command repeats the write. */
  runUpdate(update: StateUpdate): Promise<void>;
  /** Applies `update` to the ring sessions and the sound, without a storage write. */
  runTransientUpdate(update: StateUpdate): Promise<void>;
  /** Syncs now, on every system event and at every mute deadline. Returns a function that stops it. */
  startSyncing(): () => void;
}

export function createCommandRunner(
  store: AppStore,
  dependencies: AppDependencies,
): CommandRunner {
  const { clock, crashReporter, random, storage, systemAlarms, timeZone } =
    dependencies;
  const repository = createStateRepository(storage);
  const system = createSystemReconciler(store, dependencies);
  const enqueueTask = createSerialQueue();
  let isLoaded = false;
  let isSyncing = false;
  let hasFailedStep = false;
  let queuedSync: Promise<void> | null = null;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;

  /** Reports a failure of `step` and resolves with false, so the steps after it still run. */
  async function tryStep(step: () => Promise<void>): Promise<boolean> {
    try {
      await step();
      return true;
    } catch (error) {
      crashReporter.record(error);
      hasFailedStep = true;
      return false;
    }
  }

  function applyUpdate(update: StateUpdate) {
    const context = { nowMs: clock.getNowMs(), timeZone, random };
    store.set(storedStateAtom, update(store.get(storedStateAtom), context));
  }

  async function loadState() {
    const state = await repository.readState();
    // A stored `solving` session belongs to a process that ended.
    store.set(
      storedStateAtom,
      applyRingEvent(state, "leave", clock.getNowMs()),
    );
    isLoaded = true;
  }

  async function writeState(): Promise<boolean> {
    return (
      isLoaded &&
      tryStep(() => repository.writeState(store.get(storedStateAtom)))
    );
  }

  async function refreshSessions() {
    await tryStep(system.readOccurrences);
    applyUpdate((state, { nowMs }) => applyRingEvent(state, "tick", nowMs));
  }

  /** Without loaded storage the alarms are unknown, so the schedule is left as it is. */
  async function reconcileSystem() {
    // The schedule goes first: a kill after the dismissal must not leave a one-time alarm armed.
    if (isLoaded) {
      await tryStep(system.reconcileSchedule);
    }
    await tryStep(system.reconcileDismissals);
    await tryStep(system.reconcileSound);
    if (isLoaded) {
      // No ring depends on a reminder, so the queue does not wait for it.
      void tryStep(system.reconcileReminders).then(scheduleNextSync);
    }
    await writeState();
  }

  function getActiveDeadlineMs(): number | null {
    const session = store.get(activeSessionAtom);
    return session && getMuteDeadlineMs(session);
  }

  function scheduleNextSync() {
    clearTimeout(syncTimer);
    const muteDeadlineMs = getActiveDeadlineMs() ?? Infinity;
    const delayMs = Math.min(
      muteDeadlineMs - clock.getNowMs(),
      hasFailedStep ? RETRY_DELAY_MS : Infinity,
    );
    if (isSyncing && delayMs !== Infinity) {
      syncTimer = setTimeout(syncState, delayMs);
    }
  }

  function enqueueCommand(command: () => Promise<void>): Promise<void> {
    return enqueueTask(() => command().finally(scheduleNextSync));
  }

  /** A sync that has not started yet serves every later request too. */
  function syncState() {
    queuedSync ??= enqueueCommand(async () => {
      queuedSync = null;
      hasFailedStep = false;
      // A load would replace a session that was opened without storage.
      const shouldLoad = !isLoaded && store.get(activeSessionAtom) === null;
      await Promise.all([
        shouldLoad && tryStep(loadState),
        tryStep(system.readSystemSettings),
      ]);
      await refreshSessions();
      store.set(loadStatusAtom, isLoaded ? "loaded" : "failed");
      await writeState();
      await reconcileSystem();
    });
    return queuedSync;
  }

  function runEdit(update: StateUpdate) {
    return enqueueCommand(async () => {
      await refreshSessions();
      const previousState = store.get(storedStateAtom);
      try {
        applyUpdate(update);
        if (!(await writeState())) {
          store.set(storedStateAtom, previousState);
          throw new CommandError(
            "storageFailed",
            "The edit was not written to storage",
          );
        }
      } finally {
        await reconcileSystem();
      }
    });
  }

  function runUpdate(update: StateUpdate) {
    return enqueueCommand(async () => {
      await refreshSessions();
      applyUpdate(update);
      // A mute does not wait for a slow write.
      if (getActiveDeadlineMs() !== null) {
        await tryStep(system.reconcileSound);
      }
      await writeState();
      await reconcileSystem();
    });
  }

  function runTransientUpdate(update: StateUpdate) {
    return enqueueCommand(async () => {
      const previousState = store.get(storedStateAtom);
      applyUpdate(update);
      repository.skipSessionWrite(previousState, store.get(storedStateAtom));
      await tryStep(system.reconcileSound);
    });
  }

  function startSyncing() {
    isSyncing = true;
    const removeListener = systemAlarms.addChangeListener(syncState);
    void syncState();
    return () => {
      isSyncing = false;
      clearTimeout(syncTimer);
      removeListener();
    };
  }

  return { syncState, runEdit, runUpdate, runTransientUpdate, startSyncing };
}
