import type { ReactElement } from "react";

import { Button } from "@components/buttons/Button";
import {
  IconMessage,
  IconMessageSkeleton,
} from "@components/feedback/IconMessage";
import { Skeleton } from "@components/feedback/Skeleton";
import { Sheet } from "@components/layout/Sheet";
import { DisplayNameField } from "@components/sharing/DisplayNameField";
import { sizes } from "@constants/theme";

import {
  type InvitationOptions,
  useInvitationContent,
} from "../hooks/useInvitationContent";

export function InvitationSheet(props: InvitationOptions): ReactElement {
  const content = useInvitationContent(props);
  return (
    <Sheet
      title="Invitation"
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
