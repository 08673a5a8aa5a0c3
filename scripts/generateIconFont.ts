import { readFileSync, writeFileSync } from "node:fs";

import subsetFont from "subset-font";

const SOURCE_FONT_PATH =
  require.resolve("@mdi/font/fonts/materialdesignicons-webfont.ttf");
const SOURCE_CSS_PATH =
  require.resolve("@mdi/font/css/materialdesignicons.css");
const FONT_PATH = "assets/icons/font.ttf";
const GLYPH_MAP_PATH = "assets/icons/glyphMap.json";

function findCodePoint(css: string, iconName: string): number {
  const rule = css.split(`.mdi-${iconName}::before {`)[1];
  const hexDigits = rule?.match(/content: "\\(\w+)"/)?.[1];
  if (!hexDigits) throw new Error(`@mdi/font has no icon named "${iconName}"`);
  return parseInt(hexDigits, 16);
}

/** Adds `newIconNames` to the glyph map, then writes a font that holds only the map's glyphs. */
async function generateIconFont(newIconNames: string[]): Promise<void> {
  const css = readFileSync(SOURCE_CSS_PATH, "utf8");
  const currentIconNames = Object.keys(
    JSON.parse(readFileSync(GLYPH_MAP_PATH, "utf8")),
  );
  const glyphMap = Object.fromEntries(
    [...currentIconNames, ...newIconNames]
      .sort()
      .map((iconName) => [iconName, findCodePoint(css, iconName)]),
  );
  const font = await subsetFont(
    readFileSync(SOURCE_FONT_PATH),
    String.fromCodePoint(...Object.values(glyphMap)),
    { targetFormat: "truetype" },
  );
  writeFileSync(FONT_PATH, font);
  writeFileSync(GLYPH_MAP_PATH, `${JSON.stringify(glyphMap, null, 2)}\n`);
}

void generateIconFont(process.argv.slice(2));
