/** Returns the switches for the failures that have been reported of iOS, all off. */
export function createIosFaults() {
  return {
    maxAlarmCount: Infinity,
    /** Added to the time of every system alarm. */
    deliveryDelayMs: 0,
    overlapSilencesEveryAlert: false,
    /** The alarms of a hidden or locked app never alert. */
    isAppHidden: false,
    /** 0 is a banner swipe or a Stop before the first unlock. 2 is a duplicate. */
    intentRunCount: 1,
    /** The change event of a Stop comes first when this is positive. */
    intentDelayMs: 0,
    failsIntentSchedule: false,
    failsSchedule: false,
    failsList: false,
    /** 0 loses each change event. 2 duplicates it. */
    changeEventCount: 1,
    changeEventDelayMs: 0,
    /** How long JavaScript runs after entering the background or after an intent. */
    backgroundRuntimeMs: 5000,
  };
}

export type IosFaults = ReturnType<typeof createIosFaults>;
