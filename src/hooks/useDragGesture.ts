import { useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

export const DRAG_PRESS_DURATION_MS = 250;

/** The pan activates just after a row's long press, so that scrolling and swiping keep shorter touches. */
const PAN_ACTIVATION_DELAY_MS = DRAG_PRESS_DURATION_MS + 20;

/** Returns the `panGesture` of a ReorderableList. */
export function useDragGesture(): PanGesture {
  const [gesture] = useState(() =>
    Gesture.Pan().activateAfterLongPress(PAN_ACTIVATION_DELAY_MS),
  );
  return gesture;
}
