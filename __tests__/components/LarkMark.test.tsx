import {
  isHiddenFromAccessibility,
  render,
  screen,
} from "@testing-library/react-native";
import Svg from "react-native-svg";

import { LarkMark } from "../../src/components/LarkMark";

describe("LarkMark", () => {
  it("is hidden from screen readers", () => {
    render(<LarkMark size={96} />);

    expect(isHiddenFromAccessibility(screen.UNSAFE_getByType(Svg))).toBe(true);
  });
});
