import { storage } from "@/device/storage";
import { STORAGE_KEYS } from "@/device/storageKeys";

import { decodeRecord, encodeRecord } from "../records";
import { cardSchema, type ReadableCard } from "./cards";

export const readSheetRecord = (id: string): Promise<string | null> =>
  storage.getItem(STORAGE_KEYS.sheet + id);

export const writeSheetRecord = (id: string, record: string): Promise<void> =>
  storage.setItem(STORAGE_KEYS.sheet + id, record);

export const writeCard = ({ id, ...card }: ReadableCard): Promise<void> =>
  storage.setItem(STORAGE_KEYS.card + id, encodeRecord(card));

/** The card goes first: a sheet without one gets it rebuilt. */
export const removeSheetRecord = async (id: string): Promise<void> => {
  await storage.removeItem(STORAGE_KEYS.card + id);
  await storage.removeItem(STORAGE_KEYS.sheet + id);
};

/** The id of every stored sheet, with its card if that can be read. */
export const readIndex = async (): Promise<
  Map<string, ReadableCard | undefined>
> => {
  const ids = (await storage.getAllKeys())
    .filter((key) => key.startsWith(STORAGE_KEYS.sheet))
    .map((key) => key.slice(STORAGE_KEYS.sheet.length));
  const texts = new Map(
    ids.length > 0
      ? await storage.multiGet(ids.map((id) => STORAGE_KEYS.card + id))
      : [],
  );
  return new Map(
    ids.map((id) => {
      const card = decodeRecord(
        texts.get(STORAGE_KEYS.card + id) ?? "",
        cardSchema,
      );
      return [id, card && { ...card, id }];
    }),
  );
};
