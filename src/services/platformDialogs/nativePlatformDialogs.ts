import { openSettings } from "expo-linking";

import type { PlatformDialogs } from "./PlatformDialogs";

export const nativePlatformDialogs: PlatformDialogs = { openSettings };
