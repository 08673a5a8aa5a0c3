import NetInfo from "@react-native-community/netinfo";

/** expo-camera's browser decoder loads its WebAssembly from a CDN by default. dev/public links to the installed copy. */
async function configureBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({
    overrides: { locateFile: (fileName: string) => `/${fileName}` },
  });
}

export function installScanningShims(): void {
  void configureBarcodeDecoder();
  // In Chromium, NetInfo listens only for changes of `navigator.connection`.
  for (const eventName of ["online", "offline"])
    window.addEventListener(eventName, () => void NetInfo.refresh());
}
