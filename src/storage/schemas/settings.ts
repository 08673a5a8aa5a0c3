import { z } from "zod";

import type { Settings } from "@domain/settings";

export const settingsSchema: z.ZodType<Settings> = z.object({
  recentListIds: z.array(z.string()),
});
