import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, useStyles } from "@hooks/useStyles";

type ScreenFrameProps = PropsWithChildren<{
  /** The open Sheet, if any. It covers `children` and hides them from screen readers. */
  sheet?: ReactNode;
}>;

/** Keeps `children` inside the safe area and above the keyboard. */
export function ScreenFrame({
  sheet,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.frame}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.content}
      >
        <View
          aria-hidden={Boolean(sheet)}
          // Without this, toggling aria-hidden re-parents the native children.
          collapsable={false}
          style={[
            styles.content,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
      {sheet}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  content: { flex: 1 },
}));
