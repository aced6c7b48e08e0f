import AxeBuilder from "@axe-core/playwright";

/** What axe rates serious or critical on the page, one line for each element. */
export const seriousFaults = async (page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};
