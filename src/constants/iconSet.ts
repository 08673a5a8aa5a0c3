import createIconSet from "@expo/vector-icons/createIconSet";

import fontAsset from "../../assets/icons/font.ttf";
import glyphMap from "../../assets/icons/glyphMap.json";

/** The Material Design Icons that the app uses. `npm run generate:icons -- <name>` adds one. */
export const IconSet = createIconSet(glyphMap, "PunnetIcons", fontAsset);
