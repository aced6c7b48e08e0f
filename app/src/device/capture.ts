import { PixelRatio, type View } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { SharedFile } from "./fileKinds";
import { writeFile } from "./files";

/** How many pixels of an image one unit of layout becomes. */
export const captureScale = (): number => PixelRatio.get();

export const capturePng = async (
  view: View,
  title: string,
): Promise<SharedFile> => {
  const png = await captureRef(view, {
    result: "base64",
    // iOS's other way of drawing leaves a large view blank.
    useRenderInContext: true,
  });
  return writeFile(title, "png", png, "base64");
};
