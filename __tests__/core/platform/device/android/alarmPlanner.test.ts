import {
  FIRE_TIME_CASES,
  type PlannerCase,
  runFakePlanner,
  SCENARIO_CASES,
  summarizePlan,
} from "../../../../../test/android/plannerCases";

function getFinalSummary(plannerCase: PlannerCase) {
  return summarizePlan(runFakePlanner(plannerCase).at(-1)!);
}

describe("fake of the Kotlin planner", () => {
  it.each(SCENARIO_CASES)("$title", (plannerCase) => {
    expect(getFinalSummary(plannerCase)).toMatchObject(plannerCase.expected);
  });

  it("wakes at the fire times of the IANA database", () => {
    expect(FIRE_TIME_CASES.map(getFinalSummary)).toMatchObject(
      FIRE_TIME_CASES.map(({ expected }) => expected),
    );
  });
});
