export const INVARIANTS = {
  ringsOnce: "every due occurrence rings exactly once",
  boundedSilence:
    "an open session is never silent for more than 30 s after the last Stop or input",
  endsOnlyBySolve: "only a solve ends a session",
  noUnexpectedRing: "nothing rings after a dismissal, a delete or a switch-off",
  noLostSave: "no confirmed save is lost",
  agreement: "the header, the widget and the system alarms agree",
};

export type InvariantName = keyof typeof INVARIANTS;

export class Violation extends Error {
  override name = "Violation";

  constructor(
    readonly invariant: InvariantName,
    detail: string,
  ) {
    super(`Expected that ${INVARIANTS[invariant]}, but ${detail}`);
  }
}
