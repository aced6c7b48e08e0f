import { format as formatDate } from "date-fns/format";

import { t } from "@/translations/t";

export const dateText = (date: string): string =>
  formatDate(date, "d MMMM yyyy");

export const placeText = (index: number, total: number): string =>
  t("share.image.place", { number: String(index + 1), total: String(total) });
