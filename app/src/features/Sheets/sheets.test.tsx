import { screen } from "@testing-library/react-native";

import firstFormat from "@/state/fixtures/format-1.json";
import { disk } from "@/testing/fakeStorage";
import { launch, press } from "@/testing/phone";

const KEY = "paper-tape/sheet/march";

test("an unreadable sheet is deleted once the user confirms it", async () => {
  disk.records.set(KEY, "{damaged");
  await launch();
  await press("unreadable-delete");
  expect(disk.records.get(KEY)).toBe("{damaged");
  await press("confirm-delete");
  expect(disk.records.has(KEY)).toBe(false);
  expect(screen.getByText("No sheets yet")).toBeOnTheScreen();
});

test("a sheet that was unreadable only for a while comes back instead", async () => {
  disk.records.set(KEY, firstFormat[KEY]);
  disk.intercept = (call, _name, [key]) =>
    key === KEY ? Promise.reject(new Error("I/O")) : call();
  await launch();
  disk.intercept = undefined;
  await press("unreadable-delete");
  expect(screen.queryByTestId("confirm-delete")).toBeNull();
  expect(screen.getByText("März 🧾")).toBeOnTheScreen();
});
