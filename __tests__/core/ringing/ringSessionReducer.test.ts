import { reduceRingSession } from "../../../src/core/ringing/ringSessionReducer";
import { buildSession } from "../../../test/builders";

const NOW_MS = Date.parse("2027-01-11T07:00:00Z");
const RINGING = buildSession();
const SOLVING = reduceRingSession(RINGING, "solve", NOW_MS);
const SESSIONS = {
  ringing: RINGING,
  paused: reduceRingSession(RINGING, "stop", NOW_MS),
  solving: SOLVING,
  dismissed: reduceRingSession(SOLVING, "success", NOW_MS),
};

it.each([
  ["ringing", "stop", 0, "paused"],
  ["ringing", "solve", 0, "solving"],
  ["ringing", "success", 0, "ringing"],
  ["paused", "tick", 29_999, "paused"],
  ["paused", "tick", 30_000, "ringing"],
  ["paused", "tick", -1, "ringing"],
  ["paused", "solve", 0, "solving"],
  ["paused", "leave", 0, "paused"],
  ["paused", "otherAlarmFired", 0, "ringing"],
  ["paused", "success", 0, "paused"],
  ["solving", "tick", 29_999, "solving"],
  ["solving", "tick", 30_000, "ringing"],
  ["solving", "tick", -1, "ringing"],
  ["solving", "leave", 0, "ringing"],
  ["solving", "otherAlarmFired", 0, "solving"],
  ["solving", "success", 0, "dismissed"],
  ["dismissed", "stop", 0, "dismissed"],
  ["dismissed", "tick", 60_000, "dismissed"],
] as const)(
  "takes %s on %s after %i ms to %s",
  (state, event, elapsedMs, expectedState) => {
    expect(
      reduceRingSession(SESSIONS[state], event, NOW_MS + elapsedMs).state,
    ).toBe(expectedState);
  },
);

it("counts a Stop and pauses for 30 s", () => {
  expect(SESSIONS.paused).toMatchObject({
    pauseCount: 1,
    pausedUntil: "2027-01-11T07:00:30.000Z",
  });
});

it("ignores Stop while paused", () => {
  expect(reduceRingSession(SESSIONS.paused, "stop", NOW_MS + 10_000)).toBe(
    SESSIONS.paused,
  );
});

it("keeps the time of the first Solve", () => {
  expect(
    reduceRingSession(SOLVING, "solve", NOW_MS + 60_000).firstSolveAt,
  ).toBe("2027-01-11T07:00:00.000Z");
});
