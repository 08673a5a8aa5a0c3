import { getLocales, type Locale, useLocales } from "expo-localization";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
} from "react";

const LocaleContext = createContext<Locale>(getLocales()[0]);

/** Subscribes once for all rows: each `useLocales` makes a native call and a native subscription. */
export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const [locale] = useLocales();
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return use(LocaleContext);
}
