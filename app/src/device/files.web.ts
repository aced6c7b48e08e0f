import {
  FILE_KINDS,
  type FileKind,
  fileName,
  type SharedFile,
} from "./fileKinds";
import { openShareSheet } from "./shareSheet.web";

export const writeFile = (
  title: string,
  kind: FileKind,
  content: string | Blob,
): SharedFile => ({
  name: fileName(title, kind),
  kind,
  uri: URL.createObjectURL(
    new Blob([content], { type: FILE_KINDS[kind].mimeType }),
  ),
});

/** Shares the file where the browser can, and downloads it elsewhere. */
export const shareFile = async ({ name, uri }: SharedFile): Promise<void> => {
  const blob = await (await fetch(uri)).blob();
  const files = [new File([blob], name, { type: blob.type })];
  if (await openShareSheet({ files })) return;

  const anchor = document.createElement("a");
  anchor.href = uri;
  anchor.download = name;
  anchor.click();
};

/** A page's blobs go when it closes. */
export const removeSharedFiles = (): Promise<void> => Promise.resolve();
