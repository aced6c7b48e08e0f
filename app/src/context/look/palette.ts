import type { Highlight } from "@paper-tape/common/tape/line";

export type Palette = {
  primary: string;
  onPrimary: string;
  page: string;
  /** The faint shapes behind each screen. */
  shape: string;
  card: string;
  cardOutline: string;
  paper: string;
  text: string;
  muted: string;
  border: string;
  negative: string;
  highlights: Record<Highlight, string>;
};

export const LIGHT: Palette = {
  primary: "#7c3aed",
  onPrimary: "#f8fafc",
  page: "#f8fafc",
  shape: "#efebfb",
  card: "#f5f3ff",
  cardOutline: "#a855f7",
  paper: "#ffffff",
  text: "#0f172a",
  muted: "#475569",
  border: "#e2e8f0",
  negative: "#b91c1c",
  highlights: {
    yellow: "#fef9c3",
    green: "#dcfce7",
    red: "#fee2e2",
    blue: "#dbeafe",
  },
};

export const DARK: Palette = {
  primary: "#c084fc",
  onPrimary: "#0f172a",
  page: "#0f172a",
  shape: "#1b1d39",
  card: "#1e293b",
  cardOutline: "#475569",
  paper: "#172033",
  text: "#e2e8f0",
  muted: "#94a3b8",
  border: "#334155",
  negative: "#f87171",
  highlights: {
    yellow: "#383009",
    green: "#0f3523",
    red: "#4a1a20",
    blue: "#16305e",
  },
};
