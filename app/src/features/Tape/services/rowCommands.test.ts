import { DEFAULT_FORMAT } from "@paper-tape/common/format/formatNumber";
import { play } from "@paper-tape/common/testing/steps";
import { setStringAsync } from "expo-clipboard";

import { runRowCommand } from "./rowCommands";

jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.useFakeTimers();

test("a result copied from a German link has the user's own separators", () => {
  const format = {
    ...DEFAULT_FORMAT,
    decimalSep: ",",
    groupSep: ".",
    decimals: 0,
  };
  const store = { getState: () => play("1234 =") };
  runRowCommand({ store, format, dispatch: jest.fn() }, "copy-result", 1);
  expect(setStringAsync).toHaveBeenCalledWith("1,234");
});
