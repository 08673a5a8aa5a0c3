import type { IconName } from "../media/Icon";

/** How every screen names a lookup that gave no product. */
export const LOOKUP_HEADLINES = {
  notFound: { title: "Unknown product", icon: "help" },
  pending: { title: "Can't look up now", icon: "cloud-off-outline" },
  error: { title: "The lookup didn't work", icon: "alert-outline" },
} satisfies Record<string, { title: string; icon: IconName }>;
