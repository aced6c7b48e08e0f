import { act, fireEvent, screen } from "@testing-library/react-native";
import { Alert, BackHandler, Linking } from "react-native";

import { useOverlays } from "@/state/overlays";
import { launch, press, resultOfRow, settle, type } from "@/testing/phone";

const HIDDEN = { includeHiddenElements: true };
const backListeners = new Set();

beforeEach(async () => {
  jest.spyOn(Alert, "alert").mockReset();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, back) => {
    backListeners.add(back);
    return { remove: () => backListeners.delete(back) };
  });
  await launch();
  await press("new-sheet");
  await type("4 + 6 =");
});

const followLink = async () => {
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  act(() => listener({ url: "papertape://pro" }));
  await settle();
  expect(screen.getByTestId("pro-buy", HIDDEN)).toBeOnTheScreen();
};

/** As Android does it: the latest listener first, until one takes the press. */
const pressBack = async () => {
  act(() => void [...backListeners].reverse().some((back) => back()));
  await settle();
};

const typeName = async (name) => {
  await press("sheet-name");
  fireEvent.changeText(screen.getByTestId("prompt-input"), name);
  await settle();
};

test.each([
  ["a row's menu", () => fireEvent(resultOfRow(3), "longPress")],
  ["the share menu", () => press("share")],
  ["a prompt", () => press("sheet-name")],
])("%s closes when a link opens another screen", async (_name, open) => {
  await open();
  await settle();
  expect(screen.getByTestId("scrim", HIDDEN)).toBeOnTheScreen();
  await followLink();
  expect(screen.queryByTestId("scrim", HIDDEN)).toBeNull();
  await pressBack();
  expect(screen.getByTestId("sheet-name")).toBeOnTheScreen();
  expect(screen.queryByTestId("scrim", HIDDEN)).toBeNull();
});

test("a prompt with typed text waits behind the screen that a link opens", async () => {
  await typeName("March");
  await followLink();
  expect(screen.queryByTestId("prompt-input")).toBeNull();
  expect(useOverlays.getState().count).toBe(0);
  await pressBack();
  expect(screen.getByTestId("prompt-input")).toHaveDisplayValue("March");
  await press("prompt-save");
  expect(screen.getByTestId("sheet-name")).toHaveTextContent("March");
});

test("Back closes an untouched prompt without a question", async () => {
  await press("sheet-name");
  await pressBack();
  expect(Alert.alert).not.toHaveBeenCalled();
  expect(screen.getByTestId("sheet-name")).toBeOnTheScreen();
});

test.each([
  ["Back", pressBack],
  [
    "VoiceOver's escape",
    () => fireEvent(screen.getByTestId("prompt-input"), "accessibilityEscape"),
  ],
])("%s asks before it discards typed text", async (_name, leave) => {
  await typeName("March");
  await leave();
  await settle();
  expect(screen.getByTestId("prompt-input")).toHaveDisplayValue("March");

  const [, , buttons] = Alert.alert.mock.lastCall;
  act(() => buttons.find(({ text }) => text === "Discard").onPress());
  await settle();
  expect(screen.getByTestId("sheet-name")).toHaveTextContent("Untitled");
});
