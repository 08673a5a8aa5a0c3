import {
  type PropsWithChildren,
  type ReactElement,
  useRef,
  useState,
} from "react";
import {
  type LayoutChangeEvent,
  StyleSheet,
  TextInput,
  View,
} from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { spacing } from "@constants/theme";

/** A sheet's body. It scrolls only when it overflows, so that a downward drag otherwise moves the sheet. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  /** The keyboard shrinks the viewport after a field has taken focus, which can hide that field. */
  function revealFocusedInput(visibleHeight: number): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = top + height / 2 - visibleHeight / 2;
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, offset),
          animated: false,
        });
      },
    );
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setViewportHeight(nativeEvent.layout.height);
    revealFocusedInput(nativeEvent.layout.height);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEnabled={Math.round(contentHeight) > Math.round(viewportHeight)}
      onLayout={handleLayout}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
