// React Native Web's announceForAccessibility does nothing.
const region = document.createElement("div");
region.ariaLive = "polite";
region.style.cssText =
  "position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0";
document.body.append(region);

export const announce = (text: string): void => region.replaceChildren(text);
