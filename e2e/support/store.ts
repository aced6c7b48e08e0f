/** Sets what the scripted store answers from now on: see docs/pro.md. */
export const scriptStore = (page, script) =>
  page.evaluate((text) => {
    localStorage["paper-tape/scripted-store"] = text;
  }, JSON.stringify(script));
