import { getSearchText } from "../text/searchText";

/** "2", "500g", "2%" and "x2". */
const NUMERIC_WORD = /^[x×]?\d/;

/** Returns the words of `name` that are not numeric, without case and accents. */
export function splitWords(name: string): string[] {
  return getSearchText(name)
    .split(" ")
    .filter((word) => word !== "" && !NUMERIC_WORD.test(word));
}

/** Gives a singular and its regular plural one stem, which need not be a word: "cookie" is "cooky". */
export function getStem(word: string): string {
  return word
    .replace(/(o|ch|sh|x)es$/, "$1")
    .replace(/([^s])s$/, "$1")
    .replace(/ie$/, "y");
}

export function getStemKey(name: string): string {
  return splitWords(name).map(getStem).join(" ");
}
