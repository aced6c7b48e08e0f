import { startState } from "@paper-tape/common/tape/state";

import { randomId } from "@/device/randomId";

import { inTurn } from "../writeQueue";
import {
  type Card,
  cardOf,
  hideCard,
  showCard,
  stampOf,
  useCards,
} from "./cards";
import { createLiveSheet, type LiveSheet, type Stored } from "./liveSheet";
import { decodeSheet, type Sheet, type SheetStore, toSheetName } from "./sheet";
import {
  readIndex,
  readSheetRecord,
  removeSheetRecord,
  writeCard,
} from "./sheetStorage";

const liveSheets = new Set<LiveSheet>();
const checkedIds = new Set<string>();

const findLive = (id: string): LiveSheet | undefined =>
  [...liveSheets].find(({ store }) => store.getState().id === id);

/** The sheet, if it is in memory already. */
export const loadedSheet = (id: string): SheetStore | undefined =>
  findLive(id)?.store;

/** Reads a record and brings its card in line with it. */
const readSheet = async (
  id: string,
  isNeeded: boolean,
): Promise<Stored | undefined> => {
  const record = await readSheetRecord(id).catch(() => "");
  if (record === null) return void hideCard(id);

  const shown = useCards.getState().cards[id];
  const isCardRight =
    shown && "stamp" in shown && shown.stamp === stampOf(record);
  if (isCardRight && !isNeeded) return undefined;

  const decoded = decodeSheet(id, record);
  if (!decoded) return void showCard({ id, kind: "unreadable" });
  if (!isCardRight) {
    const card = cardOf(decoded.sheet, record);
    showCard(card);
    // A card that can't be stored is only rebuilt again at the next start.
    await writeCard(card).catch(() => undefined);
  }
  return { ...decoded, record };
};

/** Undefined if there is no such sheet, or it is unreadable: its card tells. */
export const loadSheet = (id: string): Promise<SheetStore | undefined> =>
  inTurn(async () => {
    const loaded = loadedSheet(id);
    if (loaded) return loaded;

    const stored = await readSheet(id, true);
    if (!stored) return undefined;
    const live = createLiveSheet(stored.sheet, stored);
    liveSheets.add(live);
    return live.store;
  });

/** Mends a card that a crash left behind its sheet, or that hides damage. */
export const checkCard = (id: string): Promise<void> =>
  inTurn(async () => {
    if (checkedIds.has(id) || findLive(id)) return;
    checkedIds.add(id);
    await readSheet(id, false);
  });

/** Reads the index, at the start and when another tab may have changed it. */
export const loadLibrary = (): Promise<void> =>
  inTurn(async () => {
    const index = await readIndex();
    for (const live of liveSheets) await live.refresh();

    const cards: Record<string, Card> = {};
    for (const [id, card] of index) if (card) cards[id] = card;
    for (const { store } of liveSheets) {
      cards[store.getState().id] = cardOf(store.getState());
    }
    useCards.setState({ cards });

    for (const id of index.keys()) {
      // A card that looked right may be hiding damage that was found earlier.
      if (!cards[id] || checkedIds.has(id)) await readSheet(id, false);
    }
  });

/** Makes a sheet whatever the free limit says: callers ask `canAddSheet`. */
export const createSheet = (fields: Partial<Sheet> = {}): SheetStore => {
  const now = new Date().toISOString();
  const live = createLiveSheet({
    id: randomId(),
    kind: "normal",
    createdAt: now,
    updatedAt: now,
    state: startState(),
    ...fields,
    name: toSheetName(fields.name ?? ""),
  });
  liveSheets.add(live);
  showCard(cardOf(live.store.getState()));
  return live.store;
};

export const deleteSheet = (id: string): Promise<void> =>
  inTurn(async () => {
    await removeSheetRecord(id);
    const live = findLive(id);
    if (live) {
      live.stopSaving();
      liveSheets.delete(live);
    }
    hideCard(id);
  });
