import {
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  useRef,
  useState,
} from "react";
import {
  type HostInstance,
  type LayoutChangeEvent,
  TextInput,
  View,
} from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { spacing } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { ErrorRevealContext } from "./useErrorReveal";

/** A sheet's body. It scrolls only when it overflows, so that a downward drag otherwise moves the sheet. */
export function SheetScrollView({
  saveAttemptCount,
  children,
}: PropsWithChildren<{ saveAttemptCount: number }>): ReactElement {
  const styles = useStyles(themedStyles);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isRevealPendingRef = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);

  function centerView(view: HostInstance | null, visibleHeight: number): void {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height / 2 - visibleHeight / 2;
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, offset),
        animated: false,
      });
    });
  }

  /** Of the errors that ask within one frame, the first is the topmost. */
  function revealError(errorRef: RefObject<View | null>): void {
    if (isRevealPendingRef.current) return;
    isRevealPendingRef.current = true;
    requestAnimationFrame(() => {
      isRevealPendingRef.current = false;
      centerView(errorRef.current, viewportHeight);
    });
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setViewportHeight(nativeEvent.layout.height);
    // The keyboard shrinks the viewport after a field has taken focus, which can hide that field.
    centerView(
      TextInput.State.currentlyFocusedInput(),
      nativeEvent.layout.height,
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEnabled={isOverflowing}
      onLayout={handleLayout}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.scrollView, isOverflowing && styles.overflowing]}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ErrorRevealContext value={{ revealError, saveAttemptCount }}>
          {children}
        </ErrorRevealContext>
      </View>
    </ScrollView>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, borderBottomWidth: 1, borderColor: colors.sheet },
  // The line shows that the content continues, even when it is cut between two rows.
  overflowing: { borderColor: colors.handle },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
}));
