import { useBottomSheet } from "@gorhom/bottom-sheet";
import { type SharedValue, useAnimatedReaction } from "react-native-reanimated";

/** Copies the top edge of the enclosing Sheet into `sheetTop`, on every frame in which it moves. */
export function SheetPositionObserver({
  sheetTop,
}: {
  sheetTop: SharedValue<number>;
}): null {
  const { animatedPosition } = useBottomSheet();
  useAnimatedReaction(
    () => animatedPosition.get(),
    (position) => sheetTop.set(position),
  );
  return null;
}
