import generated from "../../cases/generated.json";
import paste from "../../cases/paste.json";
import rules from "../../cases/rules.json";
import { runCase } from "../testing/cases";

test.each([...rules, ...generated, ...paste])("$name", (entry) => {
  const { actual, expected } = runCase(entry);
  expect(actual).toEqual(expected);
});
