import { formatTyped } from "@paper-tape/common/format/formatNumber";
import type { NumberFormat } from "@paper-tape/common/format/numberFormat";
import { undirected } from "@paper-tape/common/share/htmlRows";
import { format as formatDate } from "date-fns/format";

import { t } from "@/translations/t";

const LEFT_TO_RIGHT = "\u200e";

export const dateText = (date: string): string =>
  formatDate(date, "d MMMM yyyy");

export const lineCountText = (count: number, format: NumberFormat): string =>
  t("sheets.lineCount", { count, lines: formatTyped(String(count), format) });

export const placeText = (index: number, total: number): string =>
  t("share.image.place", { number: String(index + 1), total: String(total) });

/** After an Arabic or Hebrew symbol, groups of digits would change places. */
export const figureText = (figure: string, format: NumberFormat): string => {
  const symbol = undirected(format.symbol);
  if (!symbol) return undirected(figure);
  return undirected(figure).replace(
    symbol,
    () => LEFT_TO_RIGHT + symbol + LEFT_TO_RIGHT,
  );
};
