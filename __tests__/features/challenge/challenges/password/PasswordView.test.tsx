import { screen } from "@testing-library/react-native";

import { renderChallenge } from "../../../../../test/challenges/renderChallenge";
import { advanceBy, pressControl } from "../../../../../test/renderApp";
import { readPhraseLetters, typePhrase } from "../../../../../test/typePhrase";

it("is solved by typing every letter of the phrase", async () => {
  const { onSolved } = await renderChallenge("password", "medium");

  await typePhrase();

  expect(onSolved).toHaveBeenCalledTimes(1);
});

it("reports a wrong key as input", async () => {
  const { onInput } = await renderChallenge("password");

  await pressControl("X");

  expect(onInput).toHaveBeenCalledTimes(1);
});

it("ends the red flash by itself", async () => {
  await renderChallenge("password");
  await pressControl("X");

  await advanceBy(600);

  expect(screen.queryByText(/Wrong letter/)).toBeNull();
});

it("tells a screen reader the next letter", async () => {
  await renderChallenge("password");
  const [firstLetter, secondLetter] = readPhraseLetters();

  await pressControl(firstLetter);

  expect(
    screen.getByLabelText(new RegExp(`Next letter: ${secondLetter}$`)),
  ).toBeVisible();
});
