import NetInfo from "@react-native-community/netinfo";
import { AccessibilityInfo, Appearance, TextInput } from "react-native";

const MAX_TAP_DISTANCE = 10;
const BLUR_SUPPRESSION_MS = 200;
const PHONE_STYLES = `
  * { scrollbar-width: none }
  body { user-select: none }
  input, textarea { outline: none }
  /* Yoga's defaults for text, which react-native-web applies to views only. */
  :where([dir="auto"]) { flex-shrink: 0; min-width: 0; max-width: 100% }
`;

/** On a phone, pressing a button leaves the focused text field focused. */
function preserveInputFocus(event: MouseEvent): void {
  const isTyping = document.activeElement instanceof HTMLInputElement;
  const isControl =
    event.target instanceof Element &&
    event.target.closest("button, [role=radio], [role=checkbox]") !== null;
  if (isTyping && isControl) event.preventDefault();
}

/**
 * react-native-web ignores `submitBehavior="submit"` and blurs the field from a
 * zero-delay timer after Return. This disables `blur` until that timer has run.
 */
function suppressBlurAfterReturn({ key, target }: KeyboardEvent): void {
  if (key !== "Enter" || !(target instanceof HTMLInputElement)) return;
  const ignoreBlur = (): void => {};
  target.blur = ignoreBlur;
  setTimeout(() => {
    if (target.blur === ignoreBlur) Reflect.deleteProperty(target, "blur");
  }, BLUR_SUPPRESSION_MS);
}

/** On a phone, a swipe cancels the press under it. A browser still sends a click. */
function cancelClickAfterSwipe(pointerDown: PointerEvent): void {
  const cancelDistantClick = (click: MouseEvent): void => {
    const distance = Math.hypot(
      click.x - pointerDown.x,
      click.y - pointerDown.y,
    );
    if (click.detail > 0 && distance > MAX_TAP_DISTANCE)
      click.stopPropagation();
  };
  document.addEventListener("click", cancelDistantClick, { capture: true });
  document.addEventListener(
    "pointerdown",
    () =>
      document.removeEventListener("click", cancelDistantClick, {
        capture: true,
      }),
    { capture: true, once: true },
  );
}

/** A browser scrolls even a clipping view to reveal a focused field, which displaces an opening sheet. */
function resetSheetContainerScroll({ target }: Event): void {
  if (target instanceof Element && target.querySelector("[role=dialog]"))
    target.scrollTop = 0;
}

/** expo-camera's browser decoder loads its WebAssembly from a CDN by default. dev/public links to the installed copy. */
async function configureBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({
    overrides: { locateFile: (fileName: string) => `/${fileName}` },
  });
}

/** Makes react-native-web behave like a phone where the app depends on the difference. */
export function installBrowserShims(): void {
  document.addEventListener("mousedown", preserveInputFocus, { capture: true });
  document.addEventListener("keydown", suppressBlurAfterReturn, {
    capture: true,
  });
  document.addEventListener("pointerdown", cancelClickAfterSwipe, {
    capture: true,
  });
  document.addEventListener("scroll", resetSheetContainerScroll, {
    capture: true,
  });
  // In Chromium, NetInfo listens only for changes of `navigator.connection`.
  for (const eventName of ["online", "offline"])
    window.addEventListener(eventName, () => void NetInfo.refresh());
  void configureBarcodeDecoder();

  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField.bind(
      TextInput.State,
    ),
  });

  // react-native-web always reports a screen reader, and returns no subscription for that event.
  Object.assign(AccessibilityInfo, {
    isScreenReaderEnabled: async () => false,
    addEventListener: () => ({ remove: () => {} }),
  });

  // react-native-web lacks this function, and a browser has no native views for it to change.
  Object.assign(Appearance, { setColorScheme: () => {} });

  const style = document.createElement("style");
  style.textContent = PHONE_STYLES;
  document.head.append(style);
}
