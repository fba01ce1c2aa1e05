import type { BackButton } from "../../src/core/platform/types";

export const escapeKeyBackButton: BackButton = {
  addPressListener(listener) {
    const handleKeyDown = ({ key }: KeyboardEvent) =>
      key === "Escape" && listener();
    window.addEventListener("keydown", handleKeyDown);
    return () => window.removeEventListener("keydown", handleKeyDown);
  },
};
