import { storage } from "@/device/storage";

const KEY = "paper-tape/scripted-account";

/** When the scripted store sold Pro to this user, or empty. */
export const scriptedAccount = {
  read: async (): Promise<string> => (await storage.getItem(KEY)) ?? "",
  write: (purchasedAt: string): Promise<void> =>
    storage.setItem(KEY, purchasedAt),
};
