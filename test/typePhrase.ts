import { fireEvent, screen, within } from "@testing-library/react-native";

import { advanceBy, pressControl } from "./renderApp";

/** Returns the letters of the Password phrase on screen. */
export function readPhraseLetters(): string[] {
  return within(screen.getByTestId("password-phrase"))
    .getAllByText(/^[A-Z]$/)
    .map((tile) => tile.props.children);
}

export async function typePhrase() {
  for (const letter of readPhraseLetters()) {
    fireEvent.press(screen.getByLabelText(letter));
    await advanceBy(0);
  }
}

/** Solves a ringing Password alarm from the Ringing Screen. */
export async function solvePassword() {
  await pressControl("Solve to turn off");
  await typePhrase();
}
