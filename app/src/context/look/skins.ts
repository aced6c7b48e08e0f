import type { KeyPaints, KeyShape, Skin } from "./skinTypes";

const USUAL: KeyShape = {
  isFaded: false,
  radius: 10,
  borderWidth: 0,
  spacing: 1,
  digitWeight: "regular",
};

const ACCENT_KEY: KeyPaints = {
  background: "primary",
  pressed: ["text", 0.35, "primary"],
  text: "page",
};
const NIGHT_ACCENT_KEY: KeyPaints = {
  background: "nightPrimary",
  pressed: ["#ffffff", 0.4, "nightPrimary"],
  text: "nightPage",
};
const INK_KEY: KeyPaints = {
  background: "text",
  pressed: "muted",
  text: "page",
};

const LIGHT_PANE = {
  background: "#ffffffa6",
  pressed: "#ffffff40",
  border: "#ffffffe6",
} as const;
const DARK_PANE = {
  background: "#ffffff14",
  pressed: "#00000059",
  border: "#ffffff24",
} as const;
const LEAF = {
  background: "paper",
  pressed: "border",
  border: ["muted", 0.4, "paper"],
} as const;
const LIGHT_CUSHION = {
  background: "shape",
  pressed: ["text", 0.08, "shape"],
} as const;
const DARK_CUSHION = { background: "card", pressed: "page" } as const;

export const SKINS = [
  {
    id: "glass",
    shape: { ...USUAL, isFaded: true, borderWidth: 1 },
    finish: {
      wash: ["washStart", "washMiddle", "washEnd"],
      shadows: [["0 1px 3px", "#0f172a24"]],
      digit: { ...LIGHT_PANE, text: "text" },
      operator: { ...LIGHT_PANE, text: "primary" },
      equals: ACCENT_KEY,
    },
    dark: {
      digit: { ...DARK_PANE, text: "text" },
      operator: { ...DARK_PANE, text: "primary" },
    },
  },
  {
    id: "paper",
    shape: {
      ...USUAL,
      isFaded: true,
      radius: 3,
      borderWidth: 1,
      spacing: 0.75,
    },
    finish: {
      wash: ["page"],
      digit: { ...LEAF, text: "text" },
      operator: { ...LEAF, background: "shape", text: "primary" },
      equals: ACCENT_KEY,
    },
  },
  {
    id: "slate",
    shape: USUAL,
    finish: {
      wash: ["nightPage", "nightCard"],
      digit: {
        background: ["#ffffff", 0.08, "nightBorder"],
        pressed: ["#ffffff", 0.22, "nightBorder"],
        text: "#f8fafc",
      },
      operator: {
        background: ["#000000", 0.45, "nightPage"],
        pressed: "nightBorder",
        text: "nightPrimary",
      },
      equals: NIGHT_ACCENT_KEY,
    },
  },
  {
    id: "desk",
    shape: { ...USUAL, radius: 7, spacing: 1.25, digitWeight: "bold" },
    finish: {
      wash: [["muted", 0.3, "card"]],
      shadows: [["0 4px 0", ["#000000", 0.45, "nightBorder"]]],
      digit: { background: "#fdfaf0", pressed: "#ddd8c8", text: "nightPage" },
      operator: {
        background: ["#ffffff", 0.12, "nightBorder"],
        pressed: "nightCard",
        text: "#ffffff",
      },
      equals: ACCENT_KEY,
    },
    dark: {
      wash: ["card"],
      shadows: [["0 4px 0", "#000000"]],
      digit: { background: "#cfccc2", pressed: "#a9a69c", text: "nightPage" },
    },
  },
  {
    id: "outline",
    shape: { ...USUAL, isFaded: true, radius: 14, borderWidth: 2 },
    finish: {
      wash: ["page"],
      digit: {
        background: "page",
        pressed: "border",
        text: "text",
        border: "muted",
      },
      operator: {
        background: "page",
        pressed: ["primary", 0.16, "page"],
        text: "primary",
        border: "primary",
      },
      equals: {
        background: ["primary", 0.16, "page"],
        pressed: "page",
        text: "primary",
        border: "primary",
      },
    },
  },
  {
    id: "round",
    shape: { ...USUAL, isFaded: true, radius: 48, digitWeight: "semibold" },
    finish: {
      wash: ["page"],
      digit: {
        background: ["washStart", 0.55, "card"],
        pressed: ["text", 0.12, "washStart"],
        text: "text",
      },
      operator: ACCENT_KEY,
      equals: INK_KEY,
    },
  },
  {
    id: "soft",
    shape: { ...USUAL, radius: 18, spacing: 1.5 },
    finish: {
      wash: ["shape"],
      shadows: [
        ["4px 4px 8px", ["nightBorder", 0.24]],
        ["-4px -4px 8px", "#ffffff"],
      ],
      digit: { ...LIGHT_CUSHION, text: "muted" },
      operator: { ...LIGHT_CUSHION, text: "primary" },
      equals: { background: "washStart", pressed: "shape", text: "primary" },
    },
    dark: {
      wash: ["card"],
      shadows: [
        ["4px 4px 8px", "#00000099"],
        ["-3px -3px 7px", "#ffffff17"],
      ],
      digit: { ...DARK_CUSHION, text: "text" },
      operator: { ...DARK_CUSHION, text: "primary" },
    },
  },
  {
    id: "mono",
    shape: { ...USUAL, radius: 0, spacing: 0.25, digitWeight: "semibold" },
    finish: {
      wash: [["text", 0.3, "page"]],
      digit: { background: "paper", pressed: "border", text: "text" },
      operator: {
        background: ["text", 0.12, "page"],
        pressed: "paper",
        text: "text",
      },
      equals: INK_KEY,
    },
  },
  {
    id: "neon",
    shape: { ...USUAL, radius: 12, borderWidth: 1.5, spacing: 1.25 },
    finish: {
      wash: ["#000000", ["#000000", 0.4, "nightPage"]],
      shadows: [["0 0 9px", ["nightPrimary", 0.6]]],
      digit: {
        background: "#000000",
        pressed: ["pale", 0.25, "#000000"],
        text: "pale",
        border: "pale",
      },
      operator: {
        background: "#000000",
        pressed: ["nightPrimary", 0.25, "#000000"],
        text: "nightPrimary",
        border: "nightPrimary",
      },
      equals: NIGHT_ACCENT_KEY,
    },
  },
] as const satisfies readonly Skin[];

export const skinOf = (skinId: string): Skin =>
  SKINS.find(({ id }) => id === skinId) ?? SKINS[0];
