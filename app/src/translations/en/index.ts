import { general } from "./general";
import { pro } from "./pro";
import { sheets } from "./sheets";
import { tape } from "./tape";

export const en = { general, pro, sheets, tape } as const;
