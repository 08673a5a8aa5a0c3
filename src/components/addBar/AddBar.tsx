import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import {
  AccessibilityInfo,
  Keyboard,
  type TextInput,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, spacing } from "@constants/theme";
import type { Item } from "@domain/items/types";
import { getFailureMessage, type Result } from "@domain/result";
import { createThemedStyles, useStyles } from "@hooks/useStyles";
import { useAppDispatch } from "@state/hooks";
import { addItem, addRememberedItem } from "@state/items/addItemThunks";
import type { AppThunk } from "@state/reduxStore";

import { IconButton } from "../buttons/IconButton";
import { FieldError } from "../forms/FieldError";
import { Scrim } from "../layout/Scrim";
import { useStoreSelection } from "../stores/useStoreSelection";
import { AddField } from "./AddField";
import { StoreStrip } from "./StoreStrip";
import { SuggestionList } from "./SuggestionList";
import { useRapidEntry } from "./useRapidEntry";

const BAR_SPACING = 10;

type AddBarProps = {
  listId: string;
  autoFocus: boolean;
  /** The store whose chip starts selected. */
  initialStoreId?: string | null;
  onItemAdded: (item: Item) => void;
};

export function AddBar({
  listId,
  autoFocus,
  initialStoreId = null,
  onItemAdded,
}: AddBarProps): ReactElement {
  const styles = useStyles(themedStyles);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);
  const storeSelection = useStoreSelection(listId, initialStoreId);
  const { text, getLatestText, handleChangeText, clearText } = useRapidEntry();
  const [isFocused, setIsFocused] = useState(false);
  const [error, setError] = useState<string>();

  const hasText = text.trim() !== "";
  const showsStores = isFocused || storeSelection.newStoreName !== null;
  const showsSuggestions = isFocused && hasText && error === undefined;

  function submitItem(
    createThunk: (storeId: string | undefined) => AppThunk<Result<Item>>,
  ): void {
    const store = storeSelection.confirmSelection();
    if (!store.ok) return;
    const result = dispatch(createThunk(store.value?.id));
    setError(getFailureMessage(result));
    if (!result.ok) return;

    clearText();
    onItemAdded(result.value);
    AccessibilityInfo.announceForAccessibility(`${result.value.name} added`);
  }

  function submitTypedText(): void {
    submitItem((storeId) =>
      addItem(listId, { name: getLatestText(), storeId }),
    );
  }

  function submitRememberedItem(name: string): void {
    submitItem((storeId) => addRememberedItem(listId, name, storeId));
  }

  function openScanner(): void {
    Keyboard.dismiss();
    navigation.navigate("Scanner", {
      listId,
      storeId: storeSelection.selectedStore?.id,
    });
  }

  // The bar paints the bottom safe area too, where the scrim would otherwise show.
  const safeAreaFill = {
    marginBottom: -insets.bottom,
    paddingBottom: insets.bottom + BAR_SPACING,
  };
  return (
    <>
      {showsSuggestions && (
        <Scrim opacity={0.5} onPress={() => Keyboard.dismiss()} />
      )}
      <View
        style={[
          styles.bar,
          safeAreaFill,
          showsSuggestions && styles.expandedBar,
        ]}
      >
        {showsSuggestions && (
          <SuggestionList
            query={text}
            stores={storeSelection.stores}
            selectedStore={storeSelection.selectedStore}
            onChoose={(entry) => submitRememberedItem(entry.displayName)}
            onAddTypedText={submitTypedText}
          />
        )}
        {showsStores && (
          <StoreStrip
            selection={storeSelection}
            onNewStoreClose={() => inputRef.current?.focus()}
          />
        )}
        {error !== undefined && (
          <View style={styles.error}>
            <FieldError message={error} />
          </View>
        )}
        <View style={styles.inputRow}>
          <AddField
            inputRef={inputRef}
            value={text}
            autoFocus={autoFocus}
            hasError={error !== undefined}
            onChangeText={(nativeText) => {
              handleChangeText(nativeText);
              setError(undefined);
            }}
            onFocusChange={(hasFocus) => {
              setIsFocused(hasFocus);
              setError(undefined);
            }}
            onSubmitEditing={submitTypedText}
          />
          {hasText ? (
            <IconButton
              icon="arrow-up"
              label="Add item"
              background="primary"
              isLarge
              onPress={() => submitRememberedItem(getLatestText())}
            />
          ) : (
            <IconButton
              icon="barcode-scan"
              label="Scan barcode"
              background="primary"
              isLarge
              onPress={openScanner}
            />
          )}
        </View>
      </View>
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  bar: {
    flexShrink: 1,
    gap: BAR_SPACING,
    paddingTop: BAR_SPACING,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  expandedBar: {
    paddingTop: spacing.lg,
    borderTopWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  error: { paddingHorizontal: spacing.lg },
  inputRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: BAR_SPACING,
    paddingHorizontal: spacing.lg,
  },
}));
