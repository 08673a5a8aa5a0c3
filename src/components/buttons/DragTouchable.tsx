import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { ReactElement } from "react";
import { useReorderableDrag } from "react-native-reorderable-list";

import { DRAG_PRESS_DURATION_MS } from "@hooks/useDragGesture";

import { Touchable, type TouchableProps } from "./Touchable";

/**
 * Starts dragging its ReorderableList cell on a long press. The drag context
 * changes with the cell's index; reading it here keeps that from re-rendering the row.
 */
export function DragTouchable({
  isDraggable = true,
  ...touchableProps
}: TouchableProps & { isDraggable?: boolean }): ReactElement {
  const startDrag = useReorderableDrag();

  function handleLongPress(): void {
    startDrag();
    void impactAsync(ImpactFeedbackStyle.Medium);
  }

  return (
    <Touchable
      delayLongPress={DRAG_PRESS_DURATION_MS}
      onLongPress={isDraggable ? handleLongPress : undefined}
      {...touchableProps}
    />
  );
}
