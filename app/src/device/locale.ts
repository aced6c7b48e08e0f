import { DEFAULT_FORMAT } from "@paper-tape/common/format/formatNumber";
import {
  type NumberFormat,
  numberFormatSchema,
} from "@paper-tape/common/format/numberFormat";
import { getLocales } from "expo-localization";

const [{ decimalSeparator, digitGroupingSeparator }] = getLocales();

/**
 * The free format: the device's separators. Browsers report a digit as the
 * group separator where a locale has digits of its own, hence the check.
 */
export const DEVICE_FORMAT: NumberFormat =
  numberFormatSchema.safeParse({
    ...DEFAULT_FORMAT,
    decimalSep: decimalSeparator,
    groupSep: digitGroupingSeparator ?? "",
  }).data ?? DEFAULT_FORMAT;
