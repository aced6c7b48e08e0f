import { renderHook, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { useKeyEventListener } from "expo-key-event";

import { useNotice } from "@/state/notices";

import { useTapeKeyboard } from "./useTapeKeyboard";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
}));
jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));
jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));

const pressPaste = () => {
  const dispatch = jest.fn();
  renderHook(() => useTapeKeyboard({ dispatch }));
  useKeyEventListener.mock.lastCall[0]({ key: "KeyV", ctrlKey: true });
  return dispatch;
};

test("Ctrl+V pastes the clipboard", async () => {
  getStringAsync.mockResolvedValue("$7");
  const dispatch = pressPaste();
  await waitFor(() =>
    expect(dispatch.mock.calls).toEqual([[{ type: "paste", amounts: ["7"] }]]),
  );
});

test("Ctrl+V says so when the clipboard can't be read", async () => {
  getStringAsync.mockRejectedValue(new Error("Denied"));
  pressPaste();
  await waitFor(() =>
    expect(useNotice.getState().notice?.text).toMatch(/read the clipboard/),
  );
});
