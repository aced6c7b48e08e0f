import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { Appearance } from "react-native";

import { STORAGE_KEYS } from "@/device/storageKeys";
import { disk } from "@/testing/fakeStorage";
import { launch, press, settle, type } from "@/testing/phone";

jest.mock("expo-mail-composer", () => ({
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));
jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { version: "1.2.3", scheme: "papertape" } },
}));

const stored = () => JSON.parse(disk.records.get(STORAGE_KEYS.settings));

const storePro = () =>
  disk.records.set(
    STORAGE_KEYS.entitlement,
    JSON.stringify({
      formatVersion: 1,
      pro: true,
      pending: false,
      transactionId: "GPA.77",
    }),
  );

const openSettings = async () => {
  await launch();
  await press("settings");
};

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_FEEDBACK_EMAIL = "help@example.com";
});

test("a forced mode is passed on to the system, and Auto hands it back", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await openSettings();
  await press("mode-dark");
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
  await press("mode-auto");
  expect(setColorScheme).toHaveBeenLastCalledWith("unspecified");
});

test("without the billing module, as in Expo Go, a locked skin leads to an unavailable store", async () => {
  await openSettings();
  await press("skin-neon");
  await press("pro-buy");
  expect(screen.getByTestId("pro-status")).toHaveTextContent(
    "Store unavailable, try later.",
  );
  expect(disk.records.has(STORAGE_KEYS.settings)).toBe(false);
});

test("the switches and a picked accent are stored", async () => {
  storePro();
  await openSettings();
  fireEvent(screen.getByTestId("toggle-sound"), "valueChange", true);
  fireEvent(screen.getByTestId("toggle-haptics"), "valueChange", false);
  await press("accent-custom");
  fireEvent.changeText(screen.getByTestId("accent-hex"), "0E7490");
  await settle();
  await press("accent-save");
  expect(stored()).toMatchObject({
    sound: true,
    haptics: false,
    accent: "#0e7490",
  });
});

test("feedback opens a draft that holds no sheet content and no identifier", async () => {
  isAvailableAsync.mockResolvedValue(true);
  storePro();
  await launch();
  await press("new-sheet");
  await type("987654 =");
  await press("back");
  await press("settings");
  await press("send-feedback");
  const [[{ recipients, body }]] = composeAsync.mock.calls;
  expect(recipients).toEqual(["help@example.com"]);
  expect(body.trim().split("\n")).toEqual([
    "Paper Tape 1.2.3",
    expect.stringMatching(/^System: (ios|android) \S+$/),
    "Pro: true",
    "Look: auto, glass, standard, violet",
    "Keys: sound false, haptics true, deg",
    'Numbers: standard, decimal ".", group ",", 2 places',
  ]);
  expect(setStringAsync).not.toHaveBeenCalled();
});

test.each([
  ["there is no mail app", () => isAvailableAsync.mockResolvedValue(false)],
  [
    "the draft fails to open",
    () => {
      isAvailableAsync.mockResolvedValue(true);
      composeAsync.mockRejectedValue(new Error("No activity"));
    },
  ],
])("feedback is copied when %s", async (_name, arrange) => {
  arrange();
  await openSettings();
  await press("send-feedback");
  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^Paper Tape 1\.2\.3\n/),
  );
  expect(screen.getByTestId("notice")).toHaveTextContent(
    /copied\. Send it to help@example\.com/,
  );
});
