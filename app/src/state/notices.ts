import { create } from "zustand";

import { writeClipboard } from "@/device/clipboard";
import { t } from "@/translations/t";

type Notice = {
  id: number;
  text: string;
  action?: { label: string; onPress: () => void };
};

export const useNotice = create<{ notice: Notice | null }>(() => ({
  notice: null,
}));

let lastId = 0;

/** Shows a snackbar, in place of the one before. */
export const showNotice = (text: string, action?: Notice["action"]): void =>
  useNotice.setState({ notice: { id: ++lastId, text, action } });

export const dismissNotice = (): void => useNotice.setState({ notice: null });

export const copyWithNotice = async (text: string): Promise<void> => {
  const isCopied = await writeClipboard(text).catch(() => false);
  showNotice(t(isCopied ? "general.copied" : "general.copyFailed"));
};
