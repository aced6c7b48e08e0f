import { createContext, use } from "react";

/**
 * The list reuses a row for another line. With the index in a context, that
 * redraws the row's content and leaves its costly swipe wrapper alone.
 */
export const RowIndexContext = createContext(0);

export const useRowIndex = (): number => use(RowIndexContext);
