import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import ReorderableList, {
  type ReorderableListReorderEvent,
} from "react-native-reorderable-list";

import { Button } from "@components/buttons/Button";
import { IconButton } from "@components/buttons/IconButton";
import { EmptyState } from "@components/feedback/EmptyState";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { TopBar } from "@components/layout/TopBar";
import { StorageBanner } from "@components/notices/StorageBanner";
import { AppText } from "@components/typography/AppText";
import type { RootScreenProps } from "@constants/navigation";
import { spacing } from "@constants/theme";
import type { Store } from "@domain/stores/types";
import { useDragGesture } from "@hooks/useDragGesture";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { selectSortedStores } from "@state/stores/storeSelectors";
import { moveStore } from "@state/stores/storeThunks";

import { StoreEditorSheet } from "./components/StoreEditorSheet";
import { StoreRow } from "./components/StoreRow";

export function Stores({
  navigation,
}: RootScreenProps<"Stores">): ReactElement {
  const dispatch = useAppDispatch();
  const stores = useAppSelector(selectSortedStores);
  const panGesture = useDragGesture();
  const [editor, setEditor] = useState<{ store?: Store } | null>(null);

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    const store = stores[from];
    if (store) dispatch(moveStore(store.id, to));
  }

  return (
    <ScreenFrame
      sheet={
        editor && (
          <StoreEditorSheet
            store={editor.store}
            onClose={() => setEditor(null)}
          />
        )
      }
    >
      <TopBar
        onBack={() => navigation.goBack()}
        actions={
          <IconButton
            icon="plus"
            label="New store"
            background="primary"
            onPress={() => setEditor({})}
          />
        }
      />
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          Stores
        </AppText>
        {stores.length > 1 && (
          <AppText variant="label" weight="regular" color="mutedText">
            Hold and drag them into the order you visit them.
          </AppText>
        )}
      </View>
      <StorageBanner />
      {stores.length === 0 ? (
        <EmptyState
          badgeIcon="storefront-outline"
          title="No stores yet"
          message="Add the places you shop, and every list sorts itself store by store."
        >
          <Button
            label="Add a store"
            icon="plus"
            onPress={() => setEditor({})}
          />
        </EmptyState>
      ) : (
        <ReorderableList
          data={stores}
          keyExtractor={(store) => store.id}
          renderItem={({ item: store, index }) => (
            <StoreRow
              store={store}
              index={index}
              isLast={index === stores.length - 1}
              onEdit={() => setEditor({ store })}
            />
          )}
          panGesture={panGesture}
          onReorder={handleReorder}
          contentContainerStyle={styles.rows}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: 2,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: spacing.lg,
  },
  rows: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
