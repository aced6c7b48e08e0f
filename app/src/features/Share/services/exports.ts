import type { NumberFormat } from "@paper-tape/common/format/numberFormat";
import { sheetCsv } from "@paper-tape/common/share/csv";
import { sheetHtml } from "@paper-tape/common/share/html";

import type { SharedFile } from "@/device/fileKinds";
import { shareFile, writeFile } from "@/device/files";
import { sharePdf } from "@/device/pdf";
import { shareMessage } from "@/device/shareSheet";
import { copyWithNotice, showNotice } from "@/state/notices";
import type { Sheet } from "@/state/sheets/sheet";
import { t } from "@/translations/t";

const withFailureNotice =
  <Inputs extends unknown[]>(share: (...inputs: Inputs) => Promise<void>) =>
  async (...inputs: Inputs): Promise<void> => {
    try {
      await share(...inputs);
    } catch {
      showNotice(t("share.failed"));
    }
  };

/** Copies the text where there is no share sheet. */
export const sendMessage = withFailureNotice(
  async (text: string, subject: string) => {
    if (!(await shareMessage(text, subject))) await copyWithNotice(text);
  },
);

export const sendFile = withFailureNotice((file: SharedFile) =>
  shareFile(file),
);

export const sendTextFile = withFailureNotice((text: string, name: string) =>
  shareFile(writeFile(name, "txt", text)),
);

export const sendCsv = withFailureNotice(({ name, state }: Sheet) =>
  shareFile(writeFile(name, "csv", sheetCsv(state.tape))),
);

export const sendPdf = withFailureNotice(
  ({ name, state, updatedAt }: Sheet, format: NumberFormat) =>
    sharePdf(
      sheetHtml({ name, tape: state.tape, format, date: new Date(updatedAt) }),
      name,
    ),
);
