import {
  activeSessionAtom,
  loadStatusAtom,
} from "../../src/atoms/storedStateAtoms";
import type { Alarm } from "../../src/models/Alarm";
import type { RingSession } from "../../src/models/RingSession";
import type { AppServices } from "../../src/services/appServices";
import {
  CommandError,
  type CommandErrorCode,
} from "../../src/services/CommandError";
import { checkAgreement, checkWidget } from "./checks/checkAgreement";
import { checkSavedAlarms } from "./checks/checkSavedAlarms";
import { checkSessions } from "./checks/checkSessions";
import { SoundMonitor } from "./checks/SoundMonitor";
import type { Counters } from "./Counters";
import type { ExceptionName } from "./exceptions";
import { AlarmModel } from "./model/AlarmModel";
import type { ModelAlarm } from "./model/schedule";
import { type PhoneOptions, SimulatedPhone } from "./phone/SimulatedPhone";

const LAUNCH_DURATION_MS = 500;

export type CommandOutcome = "confirmed" | "killed" | CommandErrorCode;

/** One run: a phone, the model of it, and the checks between the two. */
export class Simulation {
  readonly phone: SimulatedPhone;
  readonly model: AlarmModel;
  readonly counters: Counters;
  readonly soundMonitor = new SoundMonitor(this);
  areEventsReliable = true;
  createdAlarmCount = 0;
  /** What the Undo button of the last deletion would restore. */
  deletedAlarm: { record: Alarm; modelAlarm: ModelAlarm } | null = null;
  /** True from a solve until storage has it. */
  hasUnstoredSolve = false;
  /** The app is visible, and has been told of everything that the system did. */
  private isAppSynced = false;
  private readonly activeWaivers = new Map<string, ExceptionName | null>();

  constructor(options: PhoneOptions) {
    const { platformName, zoneName, counters } = options;
    this.phone = new SimulatedPhone(options);
    this.model = new AlarmModel(platformName === "ios", zoneName, counters);
    this.counters = counters;
  }

  getActiveSession(): RingSession | null {
    return this.phone.services?.store.get(activeSessionAtom) ?? null;
  }

  isStorageLoaded(): boolean {
    return this.phone.services?.store.get(loadStatusAtom) === "loaded";
  }

  /** Resolves with whether the app is open, which it is not if a kill interrupted it. */
  async openApp(): Promise<boolean> {
    // The model learns of a session that an alert at the wrong time opened only through a sync.
    if (this.model.sessionException !== null && !this.isAppSynced) {
      await this.leaveApp();
    }
    if (this.phone.services === null) {
      await this.advanceTime(LAUNCH_DURATION_MS);
    }
    if (!this.phone.isAppForeground) {
      this.phone.openApp();
      await this.checkInvariants({ hasSynced: true });
    }
    return this.phone.isAppForeground;
  }

  async leaveApp() {
    if (this.phone.isAppForeground) {
      this.phone.leaveApp();
      await this.checkInvariants();
    }
  }

  /** Opens the app. If it is open and may have lost an event, leaves it first. */
  async reopenApp() {
    if (!this.isAppSynced) {
      await this.leaveApp();
      await this.openApp();
    }
  }

  /** The caller updates the model from the outcome, then calls `checkInvariants`. */
  async runCommand(
    startCommand: (commands: AppServices["commands"]) => Promise<unknown>,
  ): Promise<CommandOutcome> {
    let outcome: CommandOutcome = "killed";
    let error: unknown = null;
    startCommand(this.phone.services.commands).then(
      () => (outcome = "confirmed"),
      (reason) => (error = reason),
    );
    await this.phone.runDueTasks();
    if (error instanceof CommandError) {
      return error.code;
    }
    if (error !== null) {
      throw error;
    }
    if (outcome === "killed" && this.phone.services !== null) {
      throw new Error("A command of a live process did not settle");
    }
    return outcome;
  }

  /** Checks the invariants at every instant at which the phone or the model can change. */
  async advanceTime(durationMs: number) {
    const { phone, model } = this;
    const endUptimeMs = phone.uptimeMs + durationMs;
    while (phone.uptimeMs < endUptimeMs) {
      const stepMs = Math.min(
        endUptimeMs - phone.uptimeMs,
        phone.getNextTaskDelayMs(),
        model.getNextDueMs(phone.nowMs) - phone.nowMs,
        this.soundMonitor.getNextDeadlineDelayMs(),
      );
      phone.nowMs += stepMs;
      phone.uptimeMs += stepMs;
      await this.checkInvariants({ hasTimePassed: true });
    }
  }

  /** `hasSynced` means that the app has just reread the system's state, whatever events it lost. */
  async checkInvariants({ hasSynced = false, hasTimePassed = false } = {}) {
    const { phone, model } = this;
    await phone.runDueTasks();
    this.isAppSynced =
      phone.isAppForeground &&
      (hasSynced || (this.isAppSynced && this.areEventsReliable));
    const isScheduleSynced = this.isAppSynced && this.isStorageLoaded();

    if (this.isAppSynced) {
      this.soundMonitor.endSilenceException();
    }
    this.updateEndedOccurrences();
    model.openDueRings(phone.nowMs, hasTimePassed, this.isAppSynced);
    if (isScheduleSynced && model.staleSchedules.length > 0) {
      model.staleSchedules = [];
      model.openDueRings(phone.nowMs, false, true);
    }
    if (this.isAppSynced) {
      checkSessions(this);
      model.markAbsorbableOccurrences(phone.nowMs);
      this.updateEndedOccurrences();
      model.clearFaults();
    }
    if (model.isIos && (hasSynced || phone.services !== null)) {
      model.trackFixedWeekdays(phone.nowMs, isScheduleSynced);
    }

    this.countWaiver("sound", this.soundMonitor.checkSound());
    if (isScheduleSynced) {
      this.hasUnstoredSolve &&= phone.hasLastStorageCallFailed;
      checkSavedAlarms(this);
      checkAgreement(this);
    }
    if (model.isPoweredOn) {
      this.countWaiver("widget", checkWidget(this));
    }
    this.counters.countEvent("instants checked");
  }

  /** Where the rules let the system forget an ended occurrence, the model follows the system. */
  private updateEndedOccurrences() {
    const { phone, model } = this;
    for (const ring of model.rings.values()) {
      const endedAtMs =
        ring.isSolved && phone.platform.getDismissalMs(ring.occurrenceId);
      if (endedAtMs) {
        model.endRing(ring, endedAtMs);
      }
    }
    for (const occurrenceId of model.forgettableIds) {
      const endedAtMs = phone.platform.getDismissalMs(occurrenceId);
      if (endedAtMs === null) {
        model.endTimesMs.delete(occurrenceId);
      } else {
        model.endTimesMs.set(occurrenceId, endedAtMs);
      }
    }
    model.forgetFutureDismissals(
      phone.nowMs,
      model.isIos ? this.isAppSynced : model.isPoweredOn,
    );
  }

  /** Consecutive instants with the same exception count as one interval. */
  private countWaiver(checkName: string, exception: ExceptionName | null) {
    if (exception !== null && exception !== this.activeWaivers.get(checkName)) {
      this.counters.countWaivedInterval(exception);
    }
    this.activeWaivers.set(checkName, exception);
  }
}
