import { useLocale } from "@contexts/LocaleProvider";

export function useDecimalSeparator(): string {
  return useLocale().decimalSeparator ?? ".";
}
