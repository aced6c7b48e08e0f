import fc from "fast-check";

import { paperThemeOf } from "../libraryThemes";
import { ACCENTS } from "./accents";
import { resolveLook } from "./look";
import { SKINS } from "./skins";
import { THEMES } from "./themes";

const SKIN_IDS = SKINS.map(({ id }) => id);
const THEME_IDS = [undefined, ...THEMES.map(({ id }) => id)];
const USUAL = { skinId: "glass", accent: "violet" };

// WCAG 2's formula, worked out here so that the app's colour library is checked too.
const channels = (hex) => {
  if (!/^#([\da-f]{6}|[\da-f]{8})$/.test(hex))
    throw new Error(`Bad colour ${hex}`);
  return `${hex}ff`
    .match(/\w\w/g)
    .slice(0, 4)
    .map((pair) => parseInt(pair, 16) / 255);
};
const between = (from, to, share) =>
  from.map((value, at) => value + (to[at] - value) * share);
const onto = (top, ground) => between(ground, top, top[3]);
const linear = (value) =>
  value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
const luminance = ([r, g, b]) =>
  0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b);
const contrast = (ink, ground) => {
  const [one, other] = [luminance(onto(ink, ground)), luminance(ground)];
  return (Math.max(one, other) + 0.05) / (Math.min(one, other) + 0.05);
};

/** Each stop of the wash, the shades between them, and their fade into the page. */
const backdropsOf = ({ keypad, colors }) => {
  const stops = keypad.wash.map(channels);
  const shades = stops
    .slice(1)
    .flatMap((stop, at) =>
      [0, 0.25, 0.5, 0.75, 1].map((share) => between(stops[at], stop, share)),
    );
  return shades.flatMap((shade) =>
    (keypad.isFaded ? [0, 0.5, 1] : [0]).map((share) =>
      between(shade, channels(colors.page), share),
    ),
  );
};

function* drawnPairs(look) {
  const { colors, keypad } = look;
  const { page, shape, card, paper, highlights } = colors;
  const solid = (name, ink, ground) => [name, channels(ink), channels(ground)];
  for (const ink of ["text", "muted", "negative", "primary"])
    for (const [name, ground] of Object.entries({
      page,
      shape,
      card,
      paper,
      ...highlights,
    }))
      yield solid(`${ink} on ${name}`, colors[ink], ground);
  yield solid("pressed menu item", colors.text, colors.border);
  yield solid("pressed Delete item", colors.negative, colors.border);
  yield solid("button", colors.onPrimary, colors.primary);
  yield solid("swiped Delete", colors.onPrimary, colors.negative);
  const paperColors = paperThemeOf(look, { scaled: (size) => size }).colors;
  yield solid(
    "notice",
    paperColors.inverseOnSurface,
    paperColors.inverseSurface,
  );
  yield solid(
    "notice's action",
    paperColors.inversePrimary,
    paperColors.inverseSurface,
  );
  yield solid("error banner", paperColors.onError, paperColors.error);

  const backdrops = backdropsOf(look);
  for (const [role, key] of Object.entries(keypad.keys))
    for (const face of ["background", "pressed"]) {
      const [ink, pane] = [channels(key.text), channels(key[face])];
      for (const backdrop of backdrops)
        yield [`${role} key, ${face}`, ink, onto(pane, backdrop)];
    }
}

const faultsOf = (choice) =>
  [false, true].flatMap((isDark) =>
    [...drawnPairs(resolveLook(choice, true, isDark))]
      .filter(([, ink, ground]) => !(contrast(ink, ground) >= 4.5))
      .map(([name]) => `${JSON.stringify({ ...choice, isDark })}: ${name}`),
  );

test("the contrast formula gives WCAG's known ratios", () => {
  expect(contrast(channels("#000000"), channels("#ffffff"))).toBeCloseTo(21);
  expect(contrast(channels("#767676"), channels("#ffffff"))).toBeCloseTo(4.54);
});

test.each(SKIN_IDS)(
  "%s has 4.5:1 text in every theme, accent and mode",
  (skinId) => {
    const faults = THEME_IDS.flatMap((themeId) =>
      ACCENTS.flatMap(({ id }) => faultsOf({ skinId, themeId, accent: id })),
    );
    expect([...new Set(faults)]).toEqual([]);
  },
);

test("any picked accent is adjusted until text has 4.5:1", () => {
  const picked = fc.oneof(
    fc.constantFrom("#000000", "#ffffff", "#777777", "#ffff00", "#0000ff"),
    fc
      .noBias(fc.nat(0xffffff))
      .map((rgb) => `#${rgb.toString(16).padStart(6, "0")}`),
  );
  const choices = fc.record({
    skinId: fc.constantFrom(...SKIN_IDS),
    themeId: fc.constantFrom(...THEME_IDS),
    accent: picked,
  });
  fc.assert(
    fc.property(choices, (choice) => {
      expect(faultsOf(choice)).toEqual([]);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test("an accent that reads well is drawn as it is", () => {
  const primaryOf = (accent, isDark) =>
    resolveLook({ ...USUAL, accent }, true, isDark).colors.primary;
  expect(primaryOf("violet", false)).toBe("#7c3aed");
  expect(primaryOf("violet", true)).toBe("#c084fc");
  expect(primaryOf("#123456", false)).toBe("#123456");
  expect(primaryOf("#ffff00", true)).toBe("#ffff00");
});

describe.each([false, true])("dark: %s", (isDark) => {
  const lookOf = (choice, isPro = true) =>
    resolveLook({ ...USUAL, ...choice }, isPro, isDark);
  const kinds = (values) =>
    new Set(values.map((value) => JSON.stringify(value))).size;

  test("nine skins differ in both colour and shape", () => {
    const keypads = SKIN_IDS.map((skinId) => lookOf({ skinId }).keypad);
    expect(kinds(keypads.map(({ keys }) => keys))).toBe(9);
    expect(
      kinds(keypads.map(({ radius, borderWidth }) => [radius, borderWidth])),
    ).toBe(9);
  });

  test.each(SKIN_IDS)(
    "seven themes recolour the list and the %s keypad, whose keys show a press",
    (skinId) => {
      const looks = THEME_IDS.map((themeId) => lookOf({ skinId, themeId }));
      expect(kinds(looks.map(({ colors }) => colors.card))).toBe(8);
      expect(kinds(looks.map(({ keypad }) => keypad))).toBe(8);
      for (const key of looks.flatMap(({ keypad }) =>
        Object.values(keypad.keys),
      ))
        expect(key.pressed).not.toBe(key.background);
    },
  );

  test("without Pro, three skins and three accents apply, and no theme", () => {
    const applying = (part, values) =>
      values.filter(
        (value) =>
          kinds([
            lookOf({ [part]: value }),
            lookOf({ [part]: value }, false),
          ]) === 1,
      );
    expect(applying("skinId", SKIN_IDS)).toEqual(["glass", "paper", "slate"]);
    expect(
      applying("accent", [...ACCENTS.map(({ id }) => id), "#123456"]),
    ).toEqual(["violet", "blue", "green"]);
    expect(applying("themeId", THEME_IDS)).toEqual([undefined]);
    expect(
      lookOf({ skinId: "neon", themeId: "rose", accent: "#123456" }, false),
    ).toEqual(lookOf({}));
  });

  test("ids from a later release give the default look", () => {
    expect(
      lookOf({ skinId: "constructor", themeId: "plaid", accent: "#12" }),
    ).toEqual(lookOf({}));
  });
});
