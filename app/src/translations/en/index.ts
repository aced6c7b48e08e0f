import { general } from "./general";
import { pro } from "./pro";
import { settings } from "./settings";
import { share } from "./share";
import { sheets } from "./sheets";
import { tape } from "./tape";
import { widget } from "./widget";

export const en = {
  general,
  pro,
  settings,
  share,
  sheets,
  tape,
  widget,
} as const;
