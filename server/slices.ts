import { setImmediate } from "node:timers/promises";

/** Few enough that a slice of nothing but slow functions is still short. */
const SLICE_LINES = 10;
const TURN_MS = 8;

let queue = Promise.resolve();

/**
 * Waits for a round of the event loop of the caller's own. Heavy work takes
 * turns, so other requests are answered in between however much of it there is.
 */
export const nextTurn = (): Promise<void> =>
  (queue = queue.then(() => setImmediate()));

/** Maps `count` lines a few at a time, without holding other requests up. */
export const inSlices = async <Item>(
  count: number,
  mapSlice: (from: number, to: number) => Item[],
): Promise<Item[]> => {
  const items: Item[] = [];
  let turnEnd = 0;
  for (let from = 0; from < count; from += SLICE_LINES) {
    if (performance.now() > turnEnd) {
      await nextTurn();
      turnEnd = performance.now() + TURN_MS;
    }
    items.push(...mapSlice(from, from + SLICE_LINES));
  }
  return items;
};
