import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useTheme } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { LookProvider } from "./LookContext";
import { ViewportProvider } from "./ViewportContext";

jest.mock("react-native-reanimated", () => ({ useReducedMotion: jest.fn() }));

const wrapper = ({ children }) => (
  <ViewportProvider>
    <LookProvider>{children}</LookProvider>
  </ViewportProvider>
);
const paperTheme = () => renderHook(useTheme, { wrapper }).result.current;

test("text fields have the corners of buttons", () => {
  expect(paperTheme().roundness).toBe(12);
});

test.each([
  [false, 1],
  [true, 0],
])("with reduced motion %s, Paper's motion is scaled by %d", (is, scale) => {
  useReducedMotion.mockReturnValue(is);
  expect(paperTheme().animation.scale).toBe(scale);
});

test.each([
  [390, 844, 14, 16, 24],
  [820, 1180, 17, 19, 29],
])("at %d × %d Paper's text is %d and %d px", (width, height, ...sizes) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
  const { default: plain, bodyLarge } = paperTheme().fonts;
  expect([plain.fontSize, bodyLarge.fontSize, bodyLarge.lineHeight]).toEqual(
    sizes,
  );
});
