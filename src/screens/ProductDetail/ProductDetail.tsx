import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";

import { ScreenFrame } from "@components/layout/ScreenFrame";
import { TopBar } from "@components/layout/TopBar";
import type { RootScreenProps } from "@constants/navigation";
import { spacing } from "@constants/theme";
import { useProductLookup } from "@hooks/useProductLookup";
import { useAppSelector } from "@state/hooks";
import { selectLookupCodes } from "@state/products/productSelectors";

import { ProductFacts } from "./components/ProductFacts";
import { ProductFactsSkeleton } from "./components/ProductFactsSkeleton";
import { ProductUnavailable } from "./components/ProductUnavailable";

export function ProductDetail({
  navigation,
  route,
}: RootScreenProps<"ProductDetail">): ReactElement {
  const codes = useAppSelector(
    (state) => selectLookupCodes(state, route.params.barcode),
    shallowEqual,
  );
  const { lookup, retryLookup } = useProductLookup(codes);
  return (
    <ScreenFrame>
      <TopBar onBack={navigation.goBack} />
      {lookup.lookupState === "found" || lookup.lookupState === "loading" ? (
        <ScrollView contentContainerStyle={styles.content}>
          {lookup.details ? (
            <ProductFacts details={lookup.details} />
          ) : (
            <ProductFactsSkeleton />
          )}
        </ScrollView>
      ) : (
        <ProductUnavailable
          lookupState={lookup.lookupState}
          onRetry={retryLookup}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
