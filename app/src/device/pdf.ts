import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { newFile, shareFile } from "./files";

/** 16 mm in points. Only iOS needs it: Android follows the page's own CSS. */
const MARGIN = 45;

export const sharePdf = async (html: string, title: string): Promise<void> => {
  const printed = await printToFileAsync({
    html,
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  });
  const file = newFile(title, "pdf");
  await new File(printed.uri).move(file);
  await shareFile({ name: file.name, kind: "pdf", uri: file.uri });
};
