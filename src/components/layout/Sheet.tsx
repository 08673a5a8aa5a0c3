import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useState,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { SlideOutDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MOTION_DURATION_MS, radii, spacing } from "@constants/theme";
import { useBackInterception } from "@hooks/useBackInterception";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { ButtonRow } from "../buttons/ButtonRow";
import { IconButton } from "../buttons/IconButton";
import { DiscardPrompt } from "../feedback/DiscardPrompt";
import { AppText } from "../typography/AppText";
import { Scrim } from "./Scrim";
import { SheetScrollView } from "./SheetScrollView";

const ANIMATION_CONFIG = { duration: 250 };
const PAN_ACTIVATION_OFFSET: [number, number] = [-16, 16];
/** A sheet without a Close button leaves this much of its scrim to tap, enough to show the buttons of a top bar. */
const MIN_SCRIM_HEIGHT = 64;

type SheetProps = PropsWithChildren<{
  /** Shown beside a Close button. Without it the sheet has no header. */
  title?: string;
  /** Buttons that stay visible below the scrolling body and above the keyboard. */
  actions?: ReactNode;
  /** When true, the user confirms before `onClose` is called. */
  hasUnsavedChanges?: boolean;
  /** Each increment scrolls the first FieldError into view again. */
  saveAttemptCount?: number;
  scrimOpacity?: number;
  onClose: () => void;
}>;

/**
 * A bottom sheet that is open while it is mounted. Pass it as the `sheet` of a
 * ScreenFrame: it then belongs to that screen, and survives a push of another.
 */
export function Sheet({
  title,
  actions,
  hasUnsavedChanges = false,
  saveAttemptCount = 0,
  scrimOpacity,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles(themedStyles);
  const windowHeight = useWindowDimensions().height;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }
  const cancelDiscard = (): void => setIsConfirmingDiscard(false);
  useBackInterception(isConfirmingDiscard ? cancelDiscard : requestClose);

  const topMargin = title === undefined ? MIN_SCRIM_HEIGHT : spacing.sm;
  const maxHeight = windowHeight - insets.top - topMargin;
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.md;
  return (
    <>
      <Scrim
        label={title === undefined ? "Close sheet" : undefined}
        opacity={scrimOpacity}
        onPress={requestClose}
      />
      <Animated.View
        exiting={SlideOutDown.duration(MOTION_DURATION_MS)}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          activeOffsetY={PAN_ACTIVATION_OFFSET}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={null}
          handleComponent={null}
          enableOverDrag={false}
          enablePanDownToClose={!hasUnsavedChanges}
          onClose={onClose}
          style={styles.sheet}
        >
          <BottomSheetView
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={{ maxHeight }}
          >
            <View style={styles.handle} />
            {title !== undefined && (
              <View style={styles.header}>
                <AppText
                  role="heading"
                  variant="heading"
                  numberOfLines={2}
                  style={styles.title}
                >
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  label="Close"
                  background="tile"
                  onPress={requestClose}
                />
              </View>
            )}
            <SheetScrollView saveAttemptCount={saveAttemptCount}>
              {children}
            </SheetScrollView>
            <View style={[styles.footer, { paddingBottom }]}>
              {isConfirmingDiscard ? (
                <DiscardPrompt onCancel={cancelDiscard} onDiscard={onClose} />
              ) : (
                <ButtonRow>{actions}</ButtonRow>
              )}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </Animated.View>
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 38,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.handle,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
