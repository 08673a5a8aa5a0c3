import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useDeferredValue, useRef, useState } from "react";
import { Keyboard, type TextInput, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@constants/theme";
import type { Item } from "@domain/items/types";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { IconButton } from "../buttons/IconButton";
import { FieldError } from "../forms/FieldError";
import { useStoreSelection } from "../stores/useStoreSelection";
import { AddField } from "./AddField";
import { BuyAgainStrip } from "./BuyAgainStrip";
import { ForgetPrompt } from "./ForgetPrompt";
import { StoreStrip } from "./StoreStrip";
import { SuggestionList } from "./SuggestionList";
import { SuggestionOverlay } from "./SuggestionOverlay";
import { useAddForm } from "./useAddForm";

const BAR_SPACING = 10;

type AddBarProps = {
  listId: string;
  autoFocus: boolean;
  /** The store whose chip starts selected. */
  initialStoreId?: string | null;
  onItemAdded: (item: Item) => void;
  /** Reports whether the suggestions cover the list. */
  onCoverChange: (isCovering: boolean) => void;
};

export function AddBar({
  listId,
  autoFocus,
  initialStoreId = null,
  onItemAdded,
  onCoverChange,
}: AddBarProps): ReactElement {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);
  const storeSelection = useStoreSelection(listId, initialStoreId);
  const form = useAddForm(listId, storeSelection, onItemAdded);
  const [isFocused, setIsFocused] = useState(false);
  const [barHeight, setBarHeight] = useState(0);

  const { text, error, nameToForget } = form;
  const hasText = text.trim() !== "";
  const showsStores = isFocused || storeSelection.newStoreName !== null;
  const isTyping = isFocused && hasText && error === undefined;
  // The field updates first, then the suggestions in an interruptible render.
  const query = useDeferredValue(text);
  const showsSuggestions = isTyping && query.trim() !== "";

  function openScanner(): void {
    Keyboard.dismiss();
    navigation.navigate("Scanner", {
      listId,
      storeId: storeSelection.selectedStore?.id,
    });
  }

  return (
    <>
      {(isTyping || (isFocused && !hasText)) && (
        <BuyAgainStrip
          listId={listId}
          isHidden={isTyping}
          onAdd={form.submitUsualItem}
          onForget={form.setNameToForget}
        />
      )}
      {showsSuggestions && (
        <SuggestionOverlay barHeight={barHeight} onCoverChange={onCoverChange}>
          <SuggestionList
            query={query}
            stores={storeSelection.stores}
            selectedStore={storeSelection.selectedStore}
            onChoose={form.submitItem}
            onForget={form.setNameToForget}
            onAddTypedText={form.submitTypedText}
          />
        </SuggestionOverlay>
      )}
      <View
        onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
        style={[styles.bar, showsSuggestions && styles.borderlessBar]}
      >
        {nameToForget !== undefined && (
          <ForgetPrompt name={nameToForget} onClose={form.clearMessages} />
        )}
        {showsStores && nameToForget === undefined && (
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
            onChangeText={form.handleChangeText}
            onFocusChange={(hasFocus) => {
              setIsFocused(hasFocus);
              form.clearMessages();
            }}
            onSubmitEditing={form.submitTypedText}
          />
          {hasText ? (
            <IconButton
              icon="arrow-up"
              label="Add item"
              background="primary"
              isLarge
              onPress={form.submitParsedText}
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
      {/* The scrim would otherwise show in the bottom safe area. */}
      <View style={[styles.safeAreaFill, { height: insets.bottom }]} />
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  bar: {
    gap: BAR_SPACING,
    paddingVertical: BAR_SPACING,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  borderlessBar: { borderColor: colors.background },
  safeAreaFill: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  error: { paddingHorizontal: spacing.lg },
  inputRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: BAR_SPACING,
    paddingHorizontal: spacing.lg,
  },
}));
