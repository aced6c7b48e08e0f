import { formatTyped } from "@paper-tape/common/format/formatNumber";
import type { NumberFormat } from "@paper-tape/common/format/numberFormat";

import { t } from "@/translations/t";

export const lineCountText = (count: number, format: NumberFormat): string =>
  t("sheets.lineCount", { count, lines: formatTyped(String(count), format) });
