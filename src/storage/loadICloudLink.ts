import type { ICloudLink } from "@domain/iCloud/types";

import { ICLOUD_LINK_KEY } from "./keys";
import { readReplaceableValue } from "./readValue";
import { iCloudLinkSchema } from "./schemas/iCloud";

/** Matches no iCloud account, so the user is asked before the next upload. */
const UNKNOWN_LINK: ICloudLink = {
  markerKey: "unknown",
  dismissedPrompt: null,
};

export async function loadICloudLink(
  keys: readonly string[],
): Promise<ICloudLink | undefined> {
  if (!keys.includes(ICLOUD_LINK_KEY)) return undefined;
  const link = await readReplaceableValue(ICLOUD_LINK_KEY, iCloudLinkSchema);
  return link ?? UNKNOWN_LINK;
}
