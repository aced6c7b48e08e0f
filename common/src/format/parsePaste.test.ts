import fc from "fast-check";

import { decimalSchema } from "../tape/schema";
import { parsePaste } from "./parsePaste";

test.each([
  ["-$5.00", ["-5.00"]],
  ["$-5.00", ["-5.00"]],
  ["($1,200.00)", ["-1200.00"]],
  ["$ (3.45)", ["-3.45"]],
  ["3,45- €", ["-3.45"]],
  ["−3.45", ["-3.45"]],
  ["+7", ["7"]],
  ["$\t12.50\n\t-3.00\n$\t(4.00\t)", ["12.50", "-3.00", "-4.00"]],
  ["12.50\tEUR\n3.00-\tEUR", ["12.50", "-3.00"]],
  ["12.50\n\t3.00\n4.30", ["12.50", "3.00", "4.30"]],
  ["12.50\n\t3.00\n \t 4.00", ["12.50", "3.00", "4.00"]],
  [".5", ["0.5"]],
  ["$.50", ["0.50"]],
  ["12.", ["12"]],
  ["Rs.500/-", ["500"]],
  ["Rs. 1,00,000", ["100000"]],
  ["12,- kr", ["12"]],
  ["R$ 9,90", ["9.90"]],
  ["12.50 usd", ["12.50"]],
  ["0,123", ["0.123"]],
  ["1234,567", ["1234.567"]],
  ["1.234.567", ["1234567"]],
  ["१२३.५", ["123.5"]],
  ["１，２３４円", ["1234"]],
  ["-0.00", ["0.00"]],
  ["1\r2\u20283", ["1", "2", "3"]],
  ['\ufeffAmount\r\n"1,234.50"\r\n"-3.20"\r\n', ["1234.50", "-3.20"]],
  ["\t12.50\t\r\n\t\t\r\n\t3.00\t\r\n", ["12.50", "3.00"]],
  [" $1,234.50 \r\n $-   \r\n $(3.20)\r\n", ["1234.50", "-3.20"]],
])("%j is %j", (text, amounts) =>
  expect(parsePaste(text, ".")).toEqual({ amounts }),
);

test.each([
  "5k",
  "Top 10",
  "5 km",
  "45.20 $ DR",
  "1.5M",
  "99¢",
  "99￠",
  "US¢ 99",
  "5₥",
  "50 ₰",
  "45.20 CR",
  "10%",
  "1e5",
  "1.2E+11",
  "12 34",
  "1,23,4",
  "06.01.2027",
  "12:30",
  "--5",
  "(-5)",
  "(5",
  "Taxi 12.50",
  "1/2",
  "12½",
  "3²",
  "5-3",
])("%j is not an amount", (text) =>
  expect(parsePaste(`Heading\n\n${text}`, ".")).toEqual({
    reason: "notAnAmount",
    line: 3,
    text,
  }),
);

test("1,234 is refused in a column that mixes both decimal marks", () => {
  expect(parsePaste("1.5\n2,5", ".")).toEqual({ amounts: ["1.5", "2.5"] });
  expect(parsePaste("1.5\n2,5\n1,234", ".")).toMatchObject({
    reason: "ambiguous",
    line: 3,
  });
});

test.each([
  ["€ 1.250,-\n€ 2.400,-", ["1250", "2400"]],
  ["1,250.-", ["1250"]],
  ["1.250,–– kr", ["1250"]],
  ["$1.250.-\n$500.-", ["1250", "500"]],
  ["Rs. 1,250/-", ["1250"]],
  ["12,-\n1.250", ["12", "1250"]],
  ["12,50,-", ["12.50"]],
])("%j is %j under either decimal mark", (text, amounts) => {
  expect(parsePaste(text, ".")).toEqual({ amounts });
  expect(parsePaste(text, ",")).toEqual({ amounts });
});

test.each([
  ["03.2027", ","],
  ["03.2027", "."],
  ["12.2027", ","],
  ["06.01.", ","],
  ["6.1.", "."],
  ["£000", "."],
  ["($000)", "."],
  ["€000,000", "."],
])("the heading %j is not an amount where the mark is %j", (text, mark) =>
  expect(parsePaste(`${text}\n1.250\n2.400`, mark)).toEqual({
    reason: "notAnAmount",
    line: 1,
    text,
  }),
);

test("padded amounts, and prices that resemble a month, are amounts", () => {
  expect(parsePaste("007.50\n05.00\n000.00\n06.01", ",")).toEqual({
    amounts: ["7.50", "5.00", "0.00", "6.01"],
  });
  expect(parsePaste("12.2027\n$03.2027\n$6.01.", ".")).toEqual({
    amounts: ["12.2027", "3.2027", "6.01"],
  });
});

test.each([
  ["Debit\tCredit\n12.50\t-\n-\t3.00", 2],
  [" $12.50 \t $-   \r\n $-   \t $3.00 ", 1],
  ["–\t3.00", 1],
  ["12\t13", 1],
  ["Debit\tCredit\r\n12.50\t\r\n\t100.00\r\n4.30\t", 3],
  ["12.50\t\n\t100.00", 2],
  ["\t100.00\n4.30\t", 2],
  ["Debit\tCredit\n12.50\n\t100.00", 3],
])("%j has a second column on line %i", (text, line) =>
  expect(parsePaste(text, ".")).toMatchObject({
    reason: "severalColumns",
    line,
  }),
);

test.each([
  "#N/A",
  "#REF!",
  "#VALUE!",
  "#NAME?",
  "#DIV/0!",
  "#NV",
  "#¡VALOR!",
  "#Н/Д",
  "####",
  '"#N/A"',
  "$\t#N/A",
])("the error cell %j is a missing amount", (text) =>
  expect(parsePaste(`12\n${text}\n3`, ".")).toEqual({
    reason: "errorCell",
    line: 2,
    text,
  }),
);

test("a heading may begin with #", () =>
  expect(parsePaste("#\n## Food\n12\n# OF ITEMS\n#taxi\n3", ".")).toEqual({
    amounts: ["12", "3"],
  }));

test.each([
  ["12\n3\nTotal\n15", 4],
  ["0.10\n0.20\n-----\n\nTotal\n\n$0.3", 7],
  ["Rent\n500\nFood\n12\n $-  \n-3\nSubtotal\n9", 8],
  ["Rent\n500\nFood\n12\nTotal\n512", 6],
])("%j has its total on line %i", (text, line) =>
  expect(parsePaste(text, ".")).toMatchObject({ reason: "total", line }),
);

test.each([
  ["12\n3\n15", 3],
  ["12\n3\n\n15", 3],
  ["12\n3\n $-  \n15", 3],
  ["12\nTaxi\n12", 2],
  ["12\n3\nTaxi\n15.01", 3],
  ["Taxi\n7\n".repeat(2) + "Bus\n2\n".repeat(9_998), 10_000],
])("case %# has no total", (text, count) =>
  expect(parsePaste(text, ".").amounts).toHaveLength(count),
);

test("what is past a limit, or has no digits, is refused with its cause", () => {
  expect(parsePaste("0.1234567890123", ".").reason).toBe("tooManyDigits");
  expect(parsePaste("1\n".repeat(10_001), ".").reason).toBe("tooManyLines");
  expect(parsePaste("Amount\n\n", ".").reason).toBe("noAmount");
  expect(parsePaste("1 ".repeat(1_000_000), ".").text).toHaveLength(41);
});

test("whatever a locale prints is read back, in a column that shows its mark", () => {
  const locales = [
    "en-US",
    "en-IN",
    "de-DE",
    "de-CH",
    "fr-FR",
    "sv-SE",
    "pt-BR",
    "nl-NL",
    "ar-EG",
    "he-IL",
    "ja-JP",
    "bn-BD",
    "fa-IR",
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...locales),
      fc.constantFrom("USD", "EUR", "INR", "GBP", "CHF"),
      fc.constantFrom("standard", "accounting"),
      fc.array(fc.integer({ min: -1e11, max: 1e11 }), {
        minLength: 1,
        maxLength: 5,
      }),
      (locale, currency, currencySign, cents) => {
        const format = new Intl.NumberFormat(locale, {
          style: "currency",
          currency,
          currencySign,
        });
        const text = cents
          .map((amount) => format.format(amount / 100))
          .join("\r\n");
        const amounts = cents.map((amount) => (amount / 100).toFixed(2));
        expect(parsePaste(text, ".")).toEqual({ amounts });
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});

test("any text gives amounts that the tape can hold, or a refusal", () => {
  const nearly = fc.string({
    unit: fc.constantFrom(..."0123456789.,' -−()$€\n\t/e٣٫𝟗"),
    maxLength: 12,
  });
  fc.assert(
    fc.property(
      fc.oneof(nearly, fc.string({ unit: "binary" })),
      fc.constantFrom(".", ","),
      (text, mark) => {
        const paste = parsePaste(text, mark);
        expect(paste.reason ?? paste.amounts[0]).toEqual(expect.any(String));
        for (const amount of paste.amounts ?? []) decimalSchema.parse(amount);
      },
    ),
    { seed: 5, numRuns: 5000 },
  );
});
