import { parseProductReply } from "@api/openFoodFacts/parseProductReply";
import { CANNED_REPLIES, NOT_FOUND_REPLY } from "@dev/products/cannedReplies";

/** A test sets `replies` and `latencyMs`, and reads `requests`. */
export function createFakeProductFetcher() {
  const fetcher = {
    replies: { ...CANNED_REPLIES },
    latencyMs: 0,
    requests: [] as { barcode: string; time: number }[],
    async fetchProduct(barcode: string) {
      fetcher.requests.push({ barcode, time: Date.now() });
      if (fetcher.latencyMs > 0)
        await new Promise((resolve) => setTimeout(resolve, fetcher.latencyMs));
      return parseProductReply(
        fetcher.replies[barcode] ?? NOT_FOUND_REPLY,
        "en",
      );
    },
  };
  return fetcher;
}
