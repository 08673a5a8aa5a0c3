import { CameraView } from "expo-camera";
import { type ReactElement, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { StorageBanner } from "@components/notices/StorageBanner";
import { ToastHost } from "@components/notices/ToastHost";
import type { RootScreenProps } from "@constants/navigation";
import { spacing } from "@constants/theme";
import { ThemeProvider, useThemeScheme } from "@contexts/ThemeProvider";
import { SYMBOLOGIES } from "@domain/barcodes/types";
import { useEditableList } from "@hooks/useEditableList";

import { BarcodeField } from "./components/BarcodeField";
import { CameraUnavailable } from "./components/CameraUnavailable";
import { ProductPreviewSheet } from "./components/ProductPreviewSheet";
import { ScannerTopBar } from "./components/ScannerTopBar";
import { TorchButton } from "./components/TorchButton";
import { Viewfinder } from "./components/Viewfinder";
import { useCameraAccess } from "./hooks/useCameraAccess";
import { useScanSession } from "./hooks/useScanSession";

const SCANNER_SETTINGS = { barcodeTypes: [...SYMBOLOGIES] };

export function Scanner({
  navigation,
  route,
}: RootScreenProps<"Scanner">): ReactElement {
  const { listId, storeId } = route.params;
  const list = useEditableList(listId);
  const colorScheme = useThemeScheme();
  const { status, isCameraActive, reportFailure, retryCamera } =
    useCameraAccess();
  const { scan, addedItems, hint, handleRead, openPreview, closePreview } =
    useScanSession();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [bodyLayout, setBodyLayout] = useState<LayoutRectangle>();
  const sheetTop = useSharedValue(Infinity);

  const hasViewfinder = status === "checking" || status === "granted";
  const lastItem = addedItems.at(-1);
  const target = { listId, lastStoreId: lastItem ? lastItem.storeId : storeId };
  if (!list) return <ScreenFrame />;
  return (
    <ScreenFrame
      sheet={
        scan && (
          <ProductPreviewSheet
            key={scan.barcode}
            scan={scan}
            target={target}
            sheetTop={sheetTop}
            isOverViewfinder={hasViewfinder}
            onClose={closePreview}
          />
        )
      }
    >
      <ThemeProvider colorScheme={hasViewfinder ? "dark" : colorScheme}>
        {hasViewfinder && (
          <Viewfinder
            area={bodyLayout}
            hint={hint}
            isSheetOpen={scan !== null}
            sheetTop={sheetTop}
          >
            {isCameraActive && (
              <CameraView
                barcodeScannerSettings={SCANNER_SETTINGS}
                enableTorch={isTorchOn}
                onBarcodeScanned={handleRead}
                onMountError={reportFailure}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Viewfinder>
        )}
        <ScannerTopBar
          listName={list.header.name}
          onClose={navigation.goBack}
        />
        <StorageBanner />
        <View
          testID="scanner-body"
          onLayout={({ nativeEvent }) => setBodyLayout(nativeEvent.layout)}
          style={styles.body}
        >
          {!hasViewfinder && (
            <CameraUnavailable status={status} onRetry={retryCamera} />
          )}
          <ToastHost />
        </View>
        <View style={styles.controls}>
          <BarcodeField onSubmit={openPreview} />
          {(hasViewfinder || lastItem) && (
            <ButtonRow>
              {hasViewfinder && (
                <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
              )}
              <Button
                label={lastItem ? `Done · ${addedItems.length} added` : "Done"}
                isWide
                onPress={navigation.goBack}
              />
            </ButtonRow>
          )}
        </View>
      </ThemeProvider>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, pointerEvents: "box-none" },
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
