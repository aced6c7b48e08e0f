import { NO_RECEIPT, type Receipt } from "@paper-tape/common/widget/state";
import { z } from "zod";

import { storage } from "@/device/storage";
import { STORAGE_KEYS } from "@/device/storageKeys";
import { decodeRecord, encodeRecord } from "@/state/records";

const receiptSchema = z.object({
  series: z.string(),
  stored: z.int().min(0),
  claimed: z.int().min(0),
});

/** A receipt that can't be read is made again, from the Widget sheet. */
export const readReceipt = async (): Promise<Receipt> =>
  decodeRecord(
    (await storage.getItem(STORAGE_KEYS.widgetReceipt)) ?? "",
    receiptSchema,
  ) ?? NO_RECEIPT;

export const writeReceipt = (receipt: Receipt): Promise<void> =>
  storage.setItem(STORAGE_KEYS.widgetReceipt, encodeRecord(receipt));
