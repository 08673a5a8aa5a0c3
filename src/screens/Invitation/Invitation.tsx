import { type ReactElement, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { RootScreenProps } from "@constants/navigation";
import { createOpenListAction } from "@hooks/createOpenListAction";

import { InvitationSheet } from "./components/InvitationSheet";

/** A transparent screen, so that a link opens over whatever the user was doing. */
export function Invitation({
  navigation,
  route,
}: RootScreenProps<"Invitation">): ReactElement {
  const { code } = route.params;

  useEffect(() => Keyboard.dismiss(), []);

  function openList(listId: string): void {
    const otherRoutes = navigation.getState().routes.slice(0, -1);
    navigation.dispatch(createOpenListAction(otherRoutes, listId));
  }

  return (
    <View aria-modal style={styles.screen}>
      <InvitationSheet
        key={code}
        codeText={code}
        onOpenList={openList}
        onClose={() => navigation.goBack()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: "hidden" } });
