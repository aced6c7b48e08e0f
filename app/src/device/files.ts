import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import {
  FILE_KINDS,
  type FileKind,
  fileName,
  type SharedFile,
} from "./fileKinds";
import { randomId } from "./randomId";

const sharedFolder = (): Directory => new Directory(Paths.cache, "shared");

/** In a folder of its own: another app may still be reading one of that name. */
export const newFile = (title: string, kind: FileKind): File => {
  const folder = new Directory(sharedFolder(), randomId());
  folder.create({ intermediates: true });
  return new File(folder, fileName(title, kind));
};

export const writeFile = (
  title: string,
  kind: FileKind,
  content: string,
  encoding: "utf8" | "base64" = "utf8",
): SharedFile => {
  const file = newFile(title, kind);
  file.write(content, { encoding });
  return { name: file.name, kind, uri: file.uri };
};

export const shareFile = ({ name, kind, uri }: SharedFile): Promise<void> =>
  shareAsync(uri, { ...FILE_KINDS[kind], dialogTitle: name });

export const removeSharedFiles = async (): Promise<void> => {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
};
