import type {
  AlarmSound,
  MuteReason,
} from "../../src/core/platform/systemAlarms";
import type { FakeAlarmScheduler } from "./FakeAlarmScheduler";

export class FakeAlarmSound implements AlarmSound {
  readonly calls: ("play" | "pause" | "resume")[] = [];
  ringtoneFile: string | null = null;

  constructor(private readonly scheduler: FakeAlarmScheduler) {}

  async play(ringtoneFile: string): Promise<void> {
    this.calls.push("play");
    this.ringtoneFile = ringtoneFile;
    this.scheduler.state.mute = null;
  }

  async pause(untilMs: number, muteReason: MuteReason): Promise<void> {
    this.calls.push("pause");
    this.scheduler.muteUntil(untilMs, muteReason);
  }

  async resume(): Promise<void> {
    this.calls.push("resume");
    this.scheduler.state.mute = null;
  }
}
