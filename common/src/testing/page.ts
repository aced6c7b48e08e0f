import { load } from "cheerio";

/** What a browser's parser finds in each row of a link page. */
export const rowsOnPage = (html) => {
  const $ = load(html);
  return $("li")
    .toArray()
    .map((row) => ({
      operator: $(".operator", row).text(),
      operand: $(".operand", row).text(),
      result: $(".result", row).text(),
    }));
};
