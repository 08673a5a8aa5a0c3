import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@components/buttons/Button";
import { IconButton } from "@components/buttons/IconButton";
import { BottomBar } from "@components/layout/BottomBar";
import type { Store } from "@domain/stores/types";

import { formatFinishLabel } from "../tripLabels";

type TripBottomBarProps = {
  store: Store | undefined;
  onFinish: () => void;
  onAdd: () => void;
};

export function TripBottomBar({
  store,
  onFinish,
  onAdd,
}: TripBottomBarProps): ReactElement {
  return (
    <BottomBar>
      <View style={styles.row}>
        <View style={styles.finish}>
          <Button
            label={formatFinishLabel(store)}
            variant="tinted"
            onPress={onFinish}
          />
        </View>
        <IconButton
          icon="plus"
          label="Add or scan an item"
          background="primary"
          isLarge
          onPress={onAdd}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  finish: { flex: 1 },
});
