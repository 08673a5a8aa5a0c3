import { z } from "zod";

import { ALLERGENS } from "@domain/allergens/types";
import { APPEARANCES, type Settings } from "@domain/settings";

export const settingsSchema: z.ZodType<Settings> = z.object({
  recentListIds: z.array(z.string()),
  appearance: z.enum(APPEARANCES),
  widgetListId: z.string().nullable(),
  alertAllergens: z.array(z.enum(ALLERGENS)),
  activeTrip: z
    .object({ listId: z.string(), storeId: z.string().nullable() })
    .nullable(),
});
