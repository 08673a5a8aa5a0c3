import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@components/buttons/Button";
import {
  IconMessage,
  IconMessageSkeleton,
} from "@components/feedback/IconMessage";
import { Skeleton } from "@components/feedback/Skeleton";
import { Sheet } from "@components/layout/Sheet";
import { DisplayNameField } from "@components/sharing/DisplayNameField";
import { AppText } from "@components/typography/AppText";
import { sizes, spacing } from "@constants/theme";

import {
  type InvitationOptions,
  useInvitationContent,
} from "../hooks/useInvitationContent";

export function InvitationSheet(props: InvitationOptions): ReactElement {
  const content = useInvitationContent(props);
  return (
    <Sheet
      title="Invitation"
      hasUnsavedChanges={content?.hasUnsavedChanges}
      onClose={props.onClose}
      actions={
        content ? (
          <Button isWide {...content.buttonProps} />
        ) : (
          <Skeleton height={sizes.button} />
        )
      }
    >
      {content ? (
        <>
          <IconMessage {...content.messageProps} />
          {content.fieldProps && <DisplayNameField {...content.fieldProps} />}
          {content.footnote !== undefined && (
            <AppText
              variant="caption"
              color="mutedText"
              style={styles.footnote}
            >
              {content.footnote}
            </AppText>
          )}
        </>
      ) : (
        <>
          <IconMessageSkeleton />
          <Skeleton width="60%" height={12} />
          <Skeleton height={sizes.button} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
