import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import type { ReactElement } from "react";
import { Modal, ScrollView } from "react-native";

import { Button } from "@components/buttons/Button";
import { MENU_ROW_INSET, MenuRow } from "@components/buttons/MenuRow";
import { Card } from "@components/layout/Card";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import type { Runtime } from "../../src/runtime";
import type { DevServices } from "../createDevServices";
import { offlineSwitch, setOfflineSwitch } from "../devNetwork";
import { loadHousehold } from "../samples/loadHousehold";
import { SAMPLES } from "../samples/samples";
import { saveAccountName } from "../sharing/devSettings";
import {
  TEST_ACCOUNT_NAMES,
  TEST_ACCOUNTS,
  type TestAccountName,
} from "../sharing/testAccounts";
import { WidgetPreviews } from "../widgets/WidgetPreviews";
import { ICloudControls } from "./ICloudControls";

type DevPanelProps = {
  runtime: Runtime;
  services: DevServices;
  onClose: () => void;
};

export function DevPanel({
  runtime,
  services,
  onClose,
}: DevPanelProps): ReactElement {
  const styles = useStyles(themedStyles);

  async function eraseData(): Promise<void> {
    runtime.stop();
    await AsyncStorage.clear();
    await reloadAppAsync();
  }

  async function switchAccount(name: TestAccountName): Promise<void> {
    await saveAccountName(name);
    await reloadAppAsync();
  }

  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      onRequestClose={onClose}
    >
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          Dev panel
        </AppText>
        <Card dividerInset={MENU_ROW_INSET}>
          {SAMPLES.map(({ key, label, createHousehold }) => (
            <MenuRow
              key={key}
              icon="database-plus-outline"
              label={`Load ${label}`}
              onPress={() => {
                runtime.reduxStore.dispatch(loadHousehold(createHousehold()));
                onClose();
              }}
            />
          ))}
          <MenuRow
            icon={offlineSwitch.isOn ? "wifi" : "wifi-off"}
            label={offlineSwitch.isOn ? "Go online" : "Go offline"}
            onPress={() => {
              void runtime.reduxStore.dispatch(
                setOfflineSwitch(!offlineSwitch.isOn),
              );
              onClose();
            }}
          />
          <MenuRow
            icon="trash-can-outline"
            label="Erase all data"
            isDestructive
            onPress={eraseData}
          />
        </Card>
        <ICloudControls
          syncStore={services.syncStore}
          getState={runtime.reduxStore.getState}
          onClose={onClose}
        />
        <Card dividerInset={MENU_ROW_INSET}>
          {TEST_ACCOUNT_NAMES.map((name) => (
            <MenuRow
              key={name}
              icon="account-switch-outline"
              label={`Restart as ${TEST_ACCOUNTS[name].label}`}
              onPress={() => switchAccount(name)}
            />
          ))}
        </Card>
        {services.widgetPublisher.hasWidgets && (
          <WidgetPreviews publisher={services.widgetPublisher} />
        )}
        <Button label="Close dev panel" onPress={onClose} />
      </ScrollView>
    </Modal>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  panel: { backgroundColor: colors.background },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 56 },
}));
