import { relayAddress } from "@/device/relayAddress";

import { LinkError } from "./linkError";

export const relayUrl = (): string => {
  const address = relayAddress();
  if (!address) throw new LinkError("unconfigured");
  return address.replace(/\/+$/, "");
};

/** The token goes in the fragment, which browsers send to no server. */
export const linkUrl = (linkId: string, editToken?: string): string =>
  `${relayUrl()}/s/${linkId}${editToken ? `#edit=${editToken}` : ""}`;

export const editTokenIn = (fragment: string): string | undefined =>
  /^edit=([\w-]{1,128})$/.exec(fragment)?.[1];
