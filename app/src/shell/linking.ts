export const linking = {
  prefixes: ["papertape://"],
  // A screen opened by a link still has the sheet list to go back to.
  config: { initialRouteName: "Sheets" as const },
};
