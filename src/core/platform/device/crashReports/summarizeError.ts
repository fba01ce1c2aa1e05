const MAX_FRAME_COUNT = 30;
/** Matches a frame such as "    at saveAlarm (address at index.android.bundle:1:4711)". */
const FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

export interface ErrorSummary {
  errorType: string;
  stack: string;
}

/** Returns the type and stack frames of `error`. Its message is omitted, because it can contain an alarm name. */
export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) {
    return { errorType: typeof error, stack: "" };
  }
  // `stack` starts with the message, whose lines can have the format of a frame.
  const messageLineCount = String(error.message).split("\n").length;
  const frames = String(error.stack)
    .split("\n")
    .slice(messageLineCount)
    .filter((line) => FRAME_PATTERN.test(line))
    .slice(0, MAX_FRAME_COUNT);
  return { errorType: error.name, stack: frames.join("\n") };
}
