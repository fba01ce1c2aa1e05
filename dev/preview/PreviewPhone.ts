import packageManifest from "../../package.json";
import type { AppDependencies } from "../../src/core/platform/appDependencies";
import type { Clock } from "../../src/core/platform/types";
import { getRingtone } from "../../src/core/ringtones";
import { ConsoleCrashReporter } from "../fakes/ConsoleCrashReporter";
import { FakeAccelerometer } from "../fakes/FakeAccelerometer";
import { FakeAlarmScheduler } from "../fakes/FakeAlarmScheduler";
import { FakeAlarmSound } from "../fakes/FakeAlarmSound";
import { FakeBilling } from "../fakes/FakeBilling";
import { FakeReminders } from "../fakes/FakeReminders";
import { FakeScreenReader } from "../fakes/FakeScreenReader";
import { FakeSystemAlarms } from "../fakes/FakeSystemAlarms";
import { createIanaTimeZone } from "../fakes/ianaTimeZone";
import { createSeededRandom } from "../fakes/seededRandom";
import { browserStorage } from "./browserStorage";
import { BrowserTonePlayer } from "./BrowserTonePlayer";
import { escapeKeyBackButton } from "./escapeKeyBackButton";

const PHONE_STORAGE_KEY = "preview:phone";

/** The fake phone around the app. Its state is in `localStorage`, so a reload is a process death. */
export class PreviewPhone {
  settings = {
    clockOffsetMs: 0,
    uses24HourClock: !new Intl.DateTimeFormat(undefined, {
      hour: "numeric",
    }).resolvedOptions().hour12,
  };
  readonly clock: Clock = {
    getNowMs: () => Date.now() + this.settings.clockOffsetMs,
    uses24HourClock: () => this.settings.uses24HourClock,
  };
  readonly timeZone = createIanaTimeZone(
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  readonly scheduler = new FakeAlarmScheduler(this.clock, this.timeZone);
  readonly systemAlarms = new FakeSystemAlarms(this.scheduler);
  readonly alarmSound = new FakeAlarmSound(this.scheduler);
  readonly accelerometer = new FakeAccelerometer();
  readonly reminders = new FakeReminders();
  readonly billing = new FakeBilling();
  private readonly speaker = new BrowserTonePlayer();

  constructor() {
    const savedState = JSON.parse(
      localStorage.getItem(PHONE_STORAGE_KEY) ?? "{}",
    );
    Object.assign(this.settings, savedState.settings);
    Object.assign(this.scheduler.state, savedState.scheduler);
    Object.assign(this.billing.state, savedState.billing);
    if (savedState.billing === undefined) {
      void this.billing.copyStoredEntitlement(browserStorage);
    }
  }

  /** `?seed=N` in the address makes every board and phrase repeatable. */
  createDependencies(): AppDependencies {
    const seed = new URLSearchParams(window.location.search).get("seed");
    return {
      clock: this.clock,
      timeZone: this.timeZone,
      random: seed === null ? Math.random : createSeededRandom(Number(seed)),
      storage: browserStorage,
      systemAlarms: this.systemAlarms,
      alarmSound: this.alarmSound,
      reminders: this.reminders,
      ringtonePlayer: new BrowserTonePlayer(),
      accelerometer: this.accelerometer,
      screenReader: new FakeScreenReader(),
      backButton: escapeKeyBackButton,
      billing: this.billing,
      crashReporter: new ConsoleCrashReporter(),
      appVersion: packageManifest.version,
    };
  }

  /** Does what the operating system does by itself: fires alarms, sounds them and samples the sensor. */
  runSystemTick(): void {
    this.scheduler.deliverDueAlarms();
    this.accelerometer.emitSample();
    if (this.scheduler.isAudible()) {
      void this.speaker.startTone(
        this.alarmSound.ringtoneFile ?? getRingtone(null).file,
      );
    } else {
      this.speaker.stopTone();
    }
    this.saveState();
  }

  saveState(): void {
    localStorage.setItem(
      PHONE_STORAGE_KEY,
      JSON.stringify({
        settings: this.settings,
        scheduler: this.scheduler.state,
        billing: this.billing.state,
      }),
    );
  }

  advanceClockTo(timestampMs: number): void {
    this.settings.clockOffsetMs += timestampMs - this.clock.getNowMs();
  }
}
