import { ringSessionsAtom } from "../../../src/atoms/storedStateAtoms";
import type { RingSession } from "../../../src/models/RingSession";
import { Violation } from "../invariants";
import type { AlarmModel, ModelRing } from "../model/AlarmModel";
import type { Simulation } from "../Simulation";

function assertSessionExpected(
  { model, counters }: Simulation,
  session: RingSession,
) {
  const { alarmId, occurrenceId } = session;
  const ring = model.rings.get(alarmId);
  if (ring?.occurrenceId === occurrenceId) {
    return;
  }
  if (model.endTimesMs.has(occurrenceId) || ring?.session) {
    throw new Violation("ringsOnce", `${occurrenceId} has a second session`);
  }
  if (ring?.earlierOccurrenceIds.includes(occurrenceId)) {
    return;
  }
  const exception = model.sessionException;
  if (exception === null) {
    throw new Violation("noUnexpectedRing", `${occurrenceId} has a session`);
  }
  counters.countOptionalOccurrence(exception);
}

/** From now on the occurrence of `session` must ring until its solve, with no exception. */
function recordSession(model: AlarmModel, session: RingSession, nowMs: number) {
  const { alarmId, occurrenceId, firedAt } = session;
  const ring = model.rings.get(alarmId);
  if (ring?.session) {
    ring.session = session;
    return;
  }
  if (ring) {
    [...ring.earlierOccurrenceIds, ring.occurrenceId]
      .filter((otherId) => otherId !== occurrenceId)
      .forEach((otherId) => model.absorbOccurrence(otherId, nowMs));
  }
  model.rings.set(alarmId, {
    ...ring,
    occurrenceId,
    sourceId: alarmId,
    scheduledMs: Number(occurrenceId.split("@")[1]),
    fireAtMs: Date.parse(firedAt),
    exception: ring?.isSolved ? ring.exception : null,
    earlierOccurrenceIds: [],
    session,
  });
}

function assertSameChallenge(
  ring: ModelRing | undefined,
  session: RingSession,
) {
  if (
    ring?.session?.id === session.id &&
    ring.session.challengeType !== session.challengeType
  ) {
    throw new Violation(
      "endsOnlyBySolve",
      `the challenge of ${session.occurrenceId} changed to ${session.challengeType}`,
    );
  }
}

/** Checks that the app's open sessions are the model's rings, and decides each optional ring. */
export function checkSessions(simulation: Simulation) {
  const { phone, model } = simulation;
  const sessions = phone.services.store
    .get(ringSessionsAtom)
    .filter(({ state }) => state !== "dismissed");

  for (const session of sessions) {
    assertSessionExpected(simulation, session);
    assertSameChallenge(model.rings.get(session.alarmId), session);
    recordSession(model, session, phone.nowMs);
  }
  for (const ring of model.rings.values()) {
    const { occurrenceId, sourceId } = ring;
    const sessionCount = sessions.filter(
      ({ alarmId }) => alarmId === sourceId,
    ).length;
    if (sessionCount > 1 || (ring.isSolved && simulation.isStorageLoaded())) {
      throw new Violation("ringsOnce", `${occurrenceId} needs a second solve`);
    }
    if (sessionCount === 0 && ring.exception === null) {
      throw new Violation(
        ring.session ? "endsOnlyBySolve" : "ringsOnce",
        `${occurrenceId} has no open session`,
      );
    }
    if (sessionCount === 0) {
      model.rings.delete(sourceId);
    }
  }
}
