import { getStateFromPath } from "@react-navigation/native";

const SHARED_PATH = /^\/*shared\/([^/?]+)/;

/** React Navigation would take a link's fragment for part of its path. */
const stateOfLink: typeof getStateFromPath = (link, config) => {
  const [path = "", fragment] = link.split("#");
  const linkId = SHARED_PATH.exec(path)?.[1];
  if (linkId) {
    const params = fragment ? { linkId, fragment } : { linkId };
    return {
      index: 1,
      routes: [{ name: "Sheets" }, { name: "Shared", params }],
    };
  }
  try {
    return getStateFromPath(path, config);
  } catch {
    // A stray % can't be decoded, and leads nowhere.
    return undefined;
  }
};

export const linking = {
  prefixes: ["papertape://"],
  // A screen opened by a link still has the sheet list to go back to.
  config: { initialRouteName: "Sheets" as const },
  getStateFromPath: stateOfLink,
};
