import { screen } from "@testing-library/react-native";
import { Profiler } from "react";

import { AppProviders } from "../../src/app/AppProviders";
import { CHALLENGE_CATALOG } from "../../src/features/challenge/catalog";
import { ChallengeHost } from "../../src/features/challenge/components/ChallengeHost";
import type { ChallengeType, Difficulty } from "../../src/models/Challenge";
import { createAppServices } from "../../src/services/appServices";
import { createTestPhone } from "../createTestPhone";
import { renderOnPhone } from "../renderApp";

/** Renders one challenge in its real host, on a 390 dp wide phone. */
export async function renderChallenge<State>(
  challengeType: ChallengeType,
  difficulty: Difficulty = "easy",
  phone = createTestPhone(),
) {
  const services = createAppServices(phone);
  const callbacks = {
    onInput: jest.fn(),
    onSolved: jest.fn(),
    onUnavailable: jest.fn(),
  };
  const onCommit = jest.fn();
  const { View } = CHALLENGE_CATALOG[challengeType].getDefinition();

  await renderOnPhone(
    phone,
    <AppProviders services={services}>
      <Profiler id="challenge" onRender={onCommit}>
        <ChallengeHost
          isActive
          challengeType={challengeType}
          difficulty={difficulty}
          {...callbacks}
        />
      </Profiler>
    </AppProviders>,
  );
  const { stateAtom } = screen.UNSAFE_getByType(View).props;

  return {
    phone,
    ...callbacks,
    onCommit,
    isSolved: () => callbacks.onSolved.mock.calls.length > 0,
    getState: (): State => services.store.get(stateAtom),
  };
}
