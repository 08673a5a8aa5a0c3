import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { ConfirmationSheet } from "@components/feedback/ConfirmationSheet";
import { BackInterceptor } from "@components/layout/BackInterceptor";
import { BottomBar } from "@components/layout/BottomBar";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { TopBar } from "@components/layout/TopBar";
import { TopBarTitle } from "@components/layout/TopBarTitle";
import { ToastHost } from "@components/notices/ToastHost";
import { AppText } from "@components/typography/AppText";
import type { ShoppingList } from "@domain/lists/types";
import { isBlank } from "@domain/listText/lineSyntax";
import { formatCount } from "@domain/text/formatCount";

import { usePasteForm } from "../hooks/usePasteForm";
import { PreviewList, PreviewListSkeleton } from "./PreviewList";
import { TextEditor } from "./TextEditor";

type PasteFormProps = { list: ShoppingList; onClose: () => void };

export function PasteForm({ list, onClose }: PasteFormProps): ReactElement {
  const form = usePasteForm(list);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasItems = form.itemCount > 0;

  function requestClose(): void {
    Keyboard.dismiss();
    if (form.hasUnsavedText) setIsConfirmingDiscard(true);
    else onClose();
  }

  function handleAdd(): void {
    if (form.submitItems()) onClose();
  }

  const discardSheet = isConfirmingDiscard && (
    <ConfirmationSheet
      title="Discard this text?"
      message="These lines haven't been added to the list."
      confirmLabel="Discard"
      onConfirm={onClose}
      onCancel={() => setIsConfirmingDiscard(false)}
    />
  );
  return (
    <ScreenFrame sheet={discardSheet}>
      <TopBar onBack={requestClose}>
        <TopBarTitle>Paste a list</TopBarTitle>
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {`Into ${list.header.name}`}
        </AppText>
      </TopBar>
      <View style={styles.body}>
        {form.step === "loading" && <PreviewListSkeleton />}
        {form.step === "editor" && (
          <TextEditor text={form.text} onChange={form.setText} />
        )}
        {form.step === "preview" && (
          <PreviewList
            rows={form.rows}
            flaggedCount={form.flaggedCount}
            onToggleRow={form.toggleRow}
          />
        )}
        <ToastHost />
      </View>
      {form.step === "editor" && (
        <BottomBar>
          <Button
            label="Preview"
            disabled={isBlank(form.text)}
            onPress={() => form.setIsEditing(false)}
          />
        </BottomBar>
      )}
      {form.step === "preview" && (
        <BottomBar>
          <ButtonRow>
            <Button
              label="Edit text"
              variant={hasItems ? "text" : "primary"}
              isWide={!hasItems}
              onPress={() => form.setIsEditing(true)}
            />
            {hasItems && (
              <Button
                label={`Add ${formatCount(form.itemCount, "item")}`}
                isWide
                onPress={handleAdd}
              />
            )}
          </ButtonRow>
        </BottomBar>
      )}
      {form.hasUnsavedText && !isConfirmingDiscard && (
        <BackInterceptor onBack={requestClose} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: "hidden" },
});
