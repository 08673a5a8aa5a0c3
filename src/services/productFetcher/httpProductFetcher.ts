import Constants from "expo-constants";
import { getLocales } from "expo-localization";

import { parseProductReply } from "@api/openFoodFacts/parseProductReply";
import { requestProduct } from "@api/openFoodFacts/requestProduct";

import type { ProductFetcher } from "./ProductFetcher";

/** Open Food Facts asks every app to name a `contact` in its User-Agent header. */
export function createHttpProductFetcher(contact: string): ProductFetcher {
  const userAgent = `Punnet/${Constants.expoConfig?.version} (${contact})`;
  return {
    fetchProduct(barcode) {
      const languageCode = getLocales()[0].languageCode ?? "en";
      return requestProduct(barcode, languageCode, userAgent).then(
        (reply) => parseProductReply(reply, languageCode),
        () => ({ lookupState: "pending" }),
      );
    },
  };
}
