import type { NumberFormat } from "@paper-tape/common/format/numberFormat";
import { RECEIPT } from "@paper-tape/common/share/receiptLayout";
import {
  type ReceiptPage,
  receiptPages,
} from "@paper-tape/common/share/receiptPages";
import { displayRows } from "@paper-tape/common/share/rows";
import { useMemo, useState } from "react";
import type { LayoutRectangle, View } from "react-native";

import { capturePng, captureScale } from "@/device/capture";
import type { SharedFile } from "@/device/fileKinds";
import type { Sheet } from "@/state/sheets/sheet";

import { placeText } from "../services/wording";

export type ReceiptImage = { file: SharedFile; aspectRatio: number };

type ReceiptImages = {
  pages: ReceiptPage[];
  /** Those drawn so far. The next page to draw is `pages[images.length]`. */
  images: ReceiptImage[];
  /** Changes whenever a page has to be laid out afresh. */
  turn: string;
  hasFailed: boolean;
  capture: (view: View, layout: LayoutRectangle) => Promise<void>;
  retry: () => void;
};

export const useReceiptImages = (
  { name, state }: Sheet,
  format: NumberFormat,
): ReceiptImages => {
  const [maxHeight, setMaxHeight] = useState<number>(RECEIPT.maxHeight);
  const [images, setImages] = useState<ReceiptImage[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  const pages = useMemo(
    () => receiptPages(name, displayRows(state.tape, format), maxHeight),
    [name, state, format, maxHeight],
  );

  const capture: ReceiptImages["capture"] = async (view, { width, height }) => {
    const page = pages[images.length];
    const excess = (height * captureScale()) / RECEIPT.maxHeight;
    // Some glyphs are far wider than any estimate: split again, with less on each.
    if (page && excess > 1 && page.lastLine > page.firstLine) {
      setMaxHeight(Math.min(maxHeight, page.height / excess) * 0.95);
      setImages([]);
      return;
    }

    const place = placeText(images.length, pages.length);
    try {
      const title = pages.length > 1 ? `${name} ${place}` : name;
      const file = await capturePng(view, title);
      setImages([...images, { file, aspectRatio: width / height }]);
    } catch {
      setHasFailed(true);
    }
  };

  return {
    pages,
    images,
    turn: `${maxHeight} ${images.length}`,
    hasFailed,
    capture,
    retry: () => setHasFailed(false),
  };
};
