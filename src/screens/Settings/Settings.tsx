import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { MENU_ROW_INSET, MenuRow } from "@components/buttons/MenuRow";
import { FormSection } from "@components/forms/FormSection";
import { Card } from "@components/layout/Card";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { TopBar } from "@components/layout/TopBar";
import { StorageBanner } from "@components/notices/StorageBanner";
import { ToastHost } from "@components/notices/ToastHost";
import { AppText } from "@components/typography/AppText";
import type { RootScreenProps } from "@constants/navigation";
import { spacing } from "@constants/theme";
import { useServices } from "@contexts/ServicesProvider";
import { formatAllergen } from "@domain/allergens/allergenAlert";
import { formatCount } from "@domain/text/formatCount";
import { useAppSelector } from "@state/hooks";
import { selectIsSignedOut, selectProfile } from "@state/sharing/sharingSlice";
import { selectWidgetList } from "@state/widgets/widgetSelectors";

import { AppearanceSection } from "./components/AppearanceSection";
import { Credits } from "./components/Credits";
import { ICloudCard } from "./components/ICloudCard";
import {
  SettingsSheet,
  type SettingsSheetType,
} from "./components/SettingsSheet";

export function Settings({
  navigation,
}: RootScreenProps<"Settings">): ReactElement {
  const { hasWidgets } = useServices().widgetPublisher;
  const widgetListName = useAppSelector(
    (state) => selectWidgetList(state)?.header.name,
  );
  const profile = useAppSelector((state) =>
    selectIsSignedOut(state) ? null : selectProfile(state),
  );
  const alertAllergens = useAppSelector(
    (state) => state.settings.alertAllergens,
  );
  const entryCount = useAppSelector((state) => state.history.entries.length);
  const [openSheet, setOpenSheet] = useState<SettingsSheetType | null>(null);

  return (
    <ScreenFrame
      sheet={
        openSheet && (
          <SettingsSheet type={openSheet} onClose={() => setOpenSheet(null)} />
        )
      }
    >
      <TopBar onBack={() => navigation.goBack()} />
      <StorageBanner />
      <View style={styles.body}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title" style={styles.title}>
            Settings
          </AppText>
          <ICloudCard onOpenPrompt={setOpenSheet} />

          <FormSection label="Shopping">
            <Card dividerInset={MENU_ROW_INSET}>
              {hasWidgets && (
                <MenuRow
                  icon="widgets-outline"
                  label="Widget list"
                  value={widgetListName ?? "No list"}
                  hasChevron
                  onPress={() => setOpenSheet("widgetList")}
                />
              )}
              <MenuRow
                icon="peanut-off-outline"
                label="Allergen alerts"
                value={alertAllergens.map(formatAllergen).join(", ") || "Off"}
                hasChevron
                onPress={() => setOpenSheet("allergens")}
              />
              {profile && (
                <MenuRow
                  icon="account-outline"
                  label="Sharing name"
                  value={profile.displayName}
                  hasChevron
                  onPress={() => setOpenSheet("displayName")}
                />
              )}
            </Card>
          </FormSection>
          <AppearanceSection />
          <FormSection label="Your data">
            <Card dividerInset={MENU_ROW_INSET}>
              <MenuRow
                icon="history"
                label="Clear autocomplete history"
                caption={
                  entryCount === 0
                    ? "Nothing remembered"
                    : `${formatCount(entryCount, "item")} remembered`
                }
                disabled={entryCount === 0}
                onPress={() => setOpenSheet("clearHistory")}
              />
              <MenuRow
                icon="shield-check-outline"
                label="Privacy"
                caption="No ads, no analytics"
                hasChevron
                onPress={() => setOpenSheet("privacy")}
              />
              {profile && (
                <MenuRow
                  icon="account-remove-outline"
                  label="Delete sharing account"
                  isDestructive
                  onPress={() => setOpenSheet("deleteAccount")}
                />
              )}
            </Card>
          </FormSection>
          <Credits />
        </ScrollView>
        <ToastHost />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  title: { paddingLeft: spacing.xs },
});
