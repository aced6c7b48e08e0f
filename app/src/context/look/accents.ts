export type Accent = { light: string; dark: string };

export const ACCENTS = [
  { id: "violet", light: "#7c3aed", dark: "#c084fc" },
  { id: "blue", light: "#1d4ed8", dark: "#60a5fa" },
  { id: "green", light: "#047857", dark: "#34d399" },
  { id: "teal", light: "#0e7490", dark: "#22d3ee" },
  { id: "olive", light: "#4d7c0f", dark: "#a3e635" },
  { id: "orange", light: "#c2410c", dark: "#fb923c" },
  { id: "pink", light: "#be185d", dark: "#f9a8d4" },
  { id: "brown", light: "#854d0e", dark: "#e0b877" },
  { id: "indigo", light: "#3730a3", dark: "#a5b4fc" },
] as const;

export type AccentId = (typeof ACCENTS)[number]["id"];

export const isPickedAccent = (accent: string): boolean =>
  /^#[\da-f]{6}$/i.test(accent);

export const accentOf = (accent: string): Accent =>
  isPickedAccent(accent)
    ? { light: accent, dark: accent }
    : (ACCENTS.find(({ id }) => id === accent) ?? ACCENTS[0]);
