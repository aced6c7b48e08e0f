import { fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";

import { launch, press } from "@/testing/phone";

/** What a button's native side sends. */
const TOUCHES = {
  down: { oldState: State.BEGAN, state: State.ACTIVE, pointerInside: true },
  up: { oldState: State.ACTIVE, state: State.END, pointerInside: true },
  away: { oldState: State.ACTIVE, state: State.CANCELLED },
};

const touch = (steps) => {
  for (const step of steps.split(", ")) {
    const [digit, kind] = step.split(" ");
    fireEvent(screen.getByTestId(`key-${digit}`), "handlerStateChange", {
      nativeEvent: TOUCHES[kind],
    });
  }
};

beforeEach(async () => {
  await launch();
  await press("new-sheet");
});

test("a held key leaves the others free", () => {
  const keys = screen.getAllByTestId(/^key-/);
  expect(new Set(keys.map((key) => key.props.exclusive))).toEqual(
    new Set([false]),
  );
});

test.each([
  ["1 down, 1 up, 1 down, 1 up", "11"],
  ["1 down, 2 down, 1 up, 2 up", "12"],
  ["1 down, 2 down, 2 up, 1 up", "12"],
  ["1 down, 2 down, 1 up, 1 down, 2 up, 1 up", "121"],
  ["1 down, 1 away, 2 down, 2 up", "2"],
  ["1 down, 2 down, 1 away, 2 up, 1 down, 1 up", "121"],
])("%s types %s", (steps, typed) => {
  touch(steps);
  expect(screen.getByTestId("display")).toHaveTextContent(typed);
});
