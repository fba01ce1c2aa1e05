import { formatFailure } from "../../test/simulation/formatReport";
import { INJECTED_BUGS } from "../../test/simulation/injectedBugs";
import { INVARIANTS, Violation } from "../../test/simulation/invariants";
import { PLATFORM_NAMES } from "../../test/simulation/phone/platforms";
import { runBatch, runSeed } from "../../test/simulation/runSimulation";

const FIRST_SEED = 1;
const MAX_BUG_SEED = 20;
const OCCURRENCE_COUNT = 100;

describe.each(PLATFORM_NAMES)("the simulation on %s", (platformName) => {
  let failure;

  beforeAll(async () => {
    ({ failure } = await runBatch(
      { platformName },
      FIRST_SEED,
      OCCURRENCE_COUNT,
    ));
    if (failure !== null && !(failure.error instanceof Violation)) {
      throw new Error(formatFailure(platformName, failure));
    }
  });

  it.each(
    Object.entries(INVARIANTS).map(([invariant, title]) => ({
      invariant,
      title,
    })),
  )("shows that $title", ({ invariant }) => {
    const isViolated = failure?.error.invariant === invariant;

    expect(isViolated ? formatFailure(platformName, failure) : null).toBeNull();
  });

  it.each(INJECTED_BUGS)(
    "catches $title",
    async ({ invariant, patchDependencies }) => {
      const violatedInvariants = [];

      for (
        let seed = FIRST_SEED;
        seed <= MAX_BUG_SEED && !violatedInvariants.includes(invariant);
        seed++
      ) {
        const result = await runSeed({ platformName, patchDependencies }, seed);
        violatedInvariants.push(result?.error.invariant);
      }

      expect(violatedInvariants).toContain(invariant);
    },
  );
});
