import type { AccentId } from "./accents";

export type Surfaces = {
  page: string;
  /** The faint shapes behind each screen. */
  shape: string;
  card: string;
  cardOutline: string;
  paper: string;
  border: string;
  /** Three tints for the skins to paint the keypad with. */
  wash: readonly [string, string, string];
};

export type Theme = {
  /** The accent that suits it, which the user is free to change. */
  accent: AccentId;
  light: Surfaces;
  dark: Surfaces;
};

export const STANDARD_THEME: Theme = {
  accent: "violet",
  light: {
    page: "#f8fafc",
    shape: "#efebfb",
    card: "#f5f3ff",
    cardOutline: "#a855f7",
    paper: "#ffffff",
    border: "#e2e8f0",
    wash: ["#d6c3fb", "#dfe3fc", "#bdeafa"],
  },
  dark: {
    page: "#0f172a",
    shape: "#1b1d39",
    card: "#1e293b",
    cardOutline: "#475569",
    paper: "#172033",
    border: "#334155",
    wash: ["#3b2764", "#1c2348", "#0e3a52"],
  },
};

export const THEMES = [
  {
    id: "ledger",
    accent: "green",
    light: {
      page: "#f6faf3",
      shape: "#e4f1e2",
      card: "#ecf6e9",
      cardOutline: "#c2574f",
      paper: "#fdfffb",
      border: "#cfe3cd",
      wash: ["#b9dfc2", "#e3f0d8", "#f3d9cf"],
    },
    dark: {
      page: "#0e1a16",
      shape: "#14271f",
      card: "#1a2d25",
      cardOutline: "#9a514b",
      paper: "#14231d",
      border: "#2b4238",
      wash: ["#17452f", "#1b2e24", "#472624"],
    },
  },
  {
    id: "ocean",
    accent: "teal",
    light: {
      page: "#f1f9fd",
      shape: "#ddf0f9",
      card: "#e3f4fb",
      cardOutline: "#0ea5e9",
      paper: "#fcfeff",
      border: "#c9e4f1",
      wash: ["#9fd3f7", "#c5ebf7", "#a8f0e2"],
    },
    dark: {
      page: "#071a2b",
      shape: "#0b253b",
      card: "#0f2c44",
      cardOutline: "#1f6f99",
      paper: "#0b2236",
      border: "#1c3f5a",
      wash: ["#0d3b73", "#0a2c48", "#07484a"],
    },
  },
  {
    id: "forest",
    accent: "olive",
    light: {
      page: "#f5f7ec",
      shape: "#e6ecd3",
      card: "#ebf0d9",
      cardOutline: "#5f8a2c",
      paper: "#fefff9",
      border: "#d8e0c0",
      wash: ["#b3d194", "#dbe8bb", "#ece3a8"],
    },
    dark: {
      page: "#11180c",
      shape: "#1a2412",
      card: "#212d17",
      cardOutline: "#55712f",
      paper: "#192212",
      border: "#334226",
      wash: ["#22451c", "#1f2d14", "#3f3c12"],
    },
  },
  {
    id: "sunset",
    accent: "orange",
    light: {
      page: "#fff8f0",
      shape: "#ffebd6",
      card: "#ffefdf",
      cardOutline: "#f97316",
      paper: "#fffdfa",
      border: "#f7ddc4",
      wash: ["#fdb9b9", "#ffd8b5", "#ffe9a0"],
    },
    dark: {
      page: "#20111a",
      shape: "#2f1720",
      card: "#38201f",
      cardOutline: "#a8522b",
      paper: "#2a171c",
      border: "#4d2f2f",
      wash: ["#561b40", "#4a1f22", "#57330e"],
    },
  },
  {
    id: "rose",
    accent: "pink",
    light: {
      page: "#fff6f9",
      shape: "#fde6ee",
      card: "#fdebf2",
      cardOutline: "#ec6aa0",
      paper: "#fffdfe",
      border: "#f5d5e1",
      wash: ["#f9b8d3", "#fcdde8", "#ecd0f7"],
    },
    dark: {
      page: "#1f0f19",
      shape: "#2e1424",
      card: "#361b2b",
      cardOutline: "#9d4570",
      paper: "#291522",
      border: "#4b2a3d",
      wash: ["#5c1a3c", "#38172c", "#3e1f55"],
    },
  },
  {
    id: "sepia",
    accent: "brown",
    light: {
      page: "#f7f0e1",
      shape: "#efe4cc",
      card: "#f1e6cf",
      cardOutline: "#a9824c",
      paper: "#fdf9ee",
      border: "#e0d1b2",
      wash: ["#dcc296", "#eadbbb", "#e6d2b8"],
    },
    dark: {
      page: "#1b1610",
      shape: "#261f15",
      card: "#2e261a",
      cardOutline: "#7a6240",
      paper: "#241d14",
      border: "#423726",
      wash: ["#4a3619", "#2c2316", "#3d2a1e"],
    },
  },
  {
    id: "midnight",
    accent: "indigo",
    light: {
      page: "#eef0fa",
      shape: "#dfe3f6",
      card: "#e3e7f8",
      cardOutline: "#312e81",
      paper: "#fbfcff",
      border: "#ccd2ec",
      wash: ["#a9b2ea", "#cdd3f3", "#c3cde0"],
    },
    dark: {
      page: "#000000",
      shape: "#090a1c",
      card: "#101227",
      cardOutline: "#3f3f9e",
      paper: "#090a18",
      border: "#22254a",
      wash: ["#191660", "#070818", "#101c3d"],
    },
  },
] as const satisfies readonly (Theme & { id: string })[];

export const themeOf = (themeId: string | undefined): Theme =>
  THEMES.find(({ id }) => id === themeId) ?? STANDARD_THEME;
