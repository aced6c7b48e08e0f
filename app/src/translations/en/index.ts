import { general } from "./general";
import { pro } from "./pro";
import { share } from "./share";
import { sheets } from "./sheets";
import { tape } from "./tape";

export const en = { general, pro, share, sheets, tape } as const;
