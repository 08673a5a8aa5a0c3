import { getStringAsync as readClipboard } from "expo-clipboard";
import { useEffect, useState } from "react";

/** Reads the clipboard on mount. Returns undefined until then, and "" when it is empty or access is denied. */
export function useClipboardText(): string | undefined {
  const [text, setText] = useState<string>();

  useEffect(() => {
    readClipboard().then(setText, () => setText(""));
  }, []);

  return text;
}
