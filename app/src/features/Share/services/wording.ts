import { t } from "@/translations/t";

export const placeText = (index: number, total: number): string =>
  t("share.image.place", { number: String(index + 1), total: String(total) });
