import { type ReactElement, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { RootScreenProps } from "@constants/navigation";

import { InvitationSheet } from "./components/InvitationSheet";

/** A transparent screen, so that a link opens over whatever the user was doing. */
export function Invitation({
  navigation,
  route,
}: RootScreenProps<"Invitation">): ReactElement {
  const { code } = route.params;

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View aria-modal style={styles.screen}>
      <InvitationSheet
        key={code}
        codeText={code}
        onOpenList={(listId) => navigation.popTo("ListDetail", { listId })}
        onClose={() => navigation.goBack()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: "hidden" } });
