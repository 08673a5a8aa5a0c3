import type { ReactElement } from "react";

import { Button } from "../buttons/Button";
import { ScreenFrame } from "../layout/ScreenFrame";
import { EmptyState } from "./EmptyState";

type ErrorScreenProps = { title: string; message: string; onRetry: () => void };

export function ErrorScreen({
  title,
  message,
  onRetry,
}: ErrorScreenProps): ReactElement {
  return (
    <ScreenFrame>
      <EmptyState badgeIcon="exclamation-thick" title={title} message={message}>
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScreenFrame>
  );
}
