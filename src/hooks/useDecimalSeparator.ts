import { getLocales } from "expo-localization";
import { useState } from "react";

/** Reads the locale once per mount: `useLocales` would add a native subscription for every row. */
export function useDecimalSeparator(): string {
  const [decimalSeparator] = useState(
    () => getLocales()[0].decimalSeparator ?? ".",
  );
  return decimalSeparator;
}
