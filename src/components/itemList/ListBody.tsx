import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ToastHost } from "../notices/ToastHost";

/** The space between the top bar and the add bar. `isCovered` hides it from screen readers. */
export function ListBody({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactElement {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.body}>
      {children}
      <ToastHost isHidden={isCovered} />
    </View>
  );
}

const styles = StyleSheet.create({ body: { flex: 1, overflow: "hidden" } });
