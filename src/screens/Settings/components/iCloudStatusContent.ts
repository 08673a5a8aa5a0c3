import type { IconName } from "@components/media/Icon";
import type { DisplayedICloudStatus } from "@state/iCloud/iCloudSelectors";

import type { StatusBadgeProps } from "./StatusBadge";

type StatusContent = {
  icon: IconName;
  badge: StatusBadgeProps;
  explanation?: string;
};

export const CONTENT_BY_STATUS: Record<DisplayedICloudStatus, StatusContent> = {
  synced: {
    icon: "cloud-outline",
    badge: { label: "Synced", tone: "success", icon: "check-bold" },
  },
  syncing: {
    icon: "cloud-outline",
    badge: { label: "Syncing", tone: "neutral", icon: "sync" },
  },
  offline: {
    icon: "cloud-off-outline",
    badge: { label: "Offline", tone: "neutral" },
    explanation:
      "Your changes are saved on this phone, and sync when you're back online.",
  },
  signedOut: {
    icon: "cloud-off-outline",
    badge: { label: "Not signed in", tone: "warning" },
    explanation:
      "Your lists are saved on this phone. To sync them, sign in to iCloud and turn on iCloud Drive.",
  },
  unsupported: {
    icon: "cloud-off-outline",
    badge: { label: "Not available", tone: "neutral" },
    explanation:
      "This phone has no iCloud, so your private lists are saved on it.",
  },
  accountChanged: {
    icon: "cloud-alert-outline",
    badge: { label: "Paused", tone: "warning" },
    explanation: "Your lists are saved on this phone.",
  },
  quotaExceeded: {
    icon: "cloud-alert-outline",
    badge: { label: "Storage full", tone: "warning" },
    explanation:
      "Punnet has filled its 1 MB in iCloud. Everything is still saved on this phone. Clear done items or delete a list to make room.",
  },
  newerSchema: {
    icon: "cloud-alert-outline",
    badge: { label: "Update needed", tone: "warning" },
    explanation:
      "Some changes come from a newer version of Punnet. Update the app to get them.",
  },
  failed: {
    icon: "cloud-alert-outline",
    badge: { label: "Couldn't sync", tone: "warning" },
    explanation: "Your lists are saved on this phone, and Punnet keeps trying.",
  },
};
