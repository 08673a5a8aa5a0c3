import { parseProductReply } from "@api/openFoodFacts/parseProductReply";
import type { ProductFetcher } from "@services/productFetcher/ProductFetcher";

import { isDevOffline } from "../devNetwork";
import { CANNED_REPLIES } from "./cannedReplies";

/** Reads canned replies with the real parser, and passes any other barcode to `fallbackFetcher`. */
export function createCannedProductFetcher(
  fallbackFetcher: ProductFetcher,
): ProductFetcher {
  return {
    async fetchProduct(barcode) {
      if (await isDevOffline()) return { lookupState: "pending" };
      const reply = CANNED_REPLIES[barcode];
      return reply
        ? parseProductReply(reply, "en")
        : fallbackFetcher.fetchProduct(barcode);
    },
  };
}
