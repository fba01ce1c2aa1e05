import type { InvariantName } from "./invariants";
import { MAX_SILENCE_MS } from "./model/schedule";
import type { PhoneOptions } from "./phone/SimulatedPhone";

interface InjectedBug {
  title: string;
  /** The invariant that has to catch it. */
  invariant: InvariantName;
  patchDependencies: PhoneOptions["patchDependencies"];
}

function dropCalls(
  fake: object,
  methodName: string,
  isDropped: (...args) => boolean,
) {
  const method = Object.getPrototypeOf(fake)[methodName];
  fake[methodName] = (...args) =>
    isDropped(...args) || method.apply(fake, args);
}

/** Each bug replaces one method of a dependency or of a native fake, so src/ needs no hook for it. */
export const INJECTED_BUGS: InjectedBug[] = [
  {
    title: "a dropped refire",
    invariant: "boundedSilence",
    patchDependencies({ clock }, { device: { alarmKit, system } }) {
      const isRefireTime = (timestampMs: number) =>
        timestampMs === clock.getNowMs() + MAX_SILENCE_MS;
      if (alarmKit) {
        dropCalls(alarmKit, "scheduleSystemAlarm", ({ fireAtMs }) =>
          isRefireTime(fireAtMs),
        );
      } else {
        dropCalls(system, "setAlarm", (_alarmKey, { atMs }) =>
          isRefireTime(atMs),
        );
      }
    },
  },
  {
    title: "an overlapping alarm that opens no session",
    invariant: "ringsOnce",
    patchDependencies({ systemAlarms }) {
      const { listOccurrences } = systemAlarms;
      const isOpen = ({ dismissedAtMs }) => dismissedAtMs === null;
      systemAlarms.listOccurrences = async () => {
        const occurrences = await listOccurrences();
        const firstOpen = occurrences.find(isOpen);
        return occurrences.filter(
          (occurrence) => !isOpen(occurrence) || occurrence === firstOpen,
        );
      };
    },
  },
  {
    title: "a Stop that dismisses the occurrence",
    invariant: "endsOnlyBySolve",
    patchDependencies({ alarmSound, systemAlarms }) {
      alarmSound.pause = async () => {
        const occurrences = await systemAlarms.listOccurrences();
        await systemAlarms.dismissOccurrence(occurrences.pop().occurrenceId);
      };
    },
  },
  {
    title: "a solve that never reaches the system",
    invariant: "noUnexpectedRing",
    patchDependencies({ systemAlarms }) {
      systemAlarms.dismissOccurrence = async () => {};
    },
  },
  {
    title: "a failed write that is reported as a success",
    invariant: "noLostSave",
    patchDependencies({ storage, crashReporter }) {
      const { setMany } = storage;
      storage.setMany = (entries) =>
        setMany(entries).catch(crashReporter.record);
    },
  },
  {
    title: "a skip that never reaches the system",
    invariant: "agreement",
    patchDependencies({ systemAlarms }) {
      const { replaceSchedule } = systemAlarms;
      systemAlarms.replaceSchedule = (entries) =>
        replaceSchedule(
          entries.map((entry) => ({ ...entry, skippedEpochDay: null })),
        );
    },
  },
];
