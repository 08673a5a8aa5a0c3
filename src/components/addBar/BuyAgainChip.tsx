import type { ReactElement } from "react";
import { View } from "react-native";

import { findCatalogueMatch } from "@domain/catalogue/findCatalogueMatch";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { Chip } from "../buttons/Chip";
import { Icon } from "../media/Icon";
import { AppText } from "../typography/AppText";
import {
  type SuggestionControlProps,
  useSuggestionControl,
} from "./useSuggestionControl";

export function BuyAgainChip(props: SuggestionControlProps): ReactElement {
  const { suggestion, isAdded } = props;
  const styles = useStyles(themedStyles);
  const { touchableProps } = useSuggestionControl(props);
  const emoji = findCatalogueMatch(suggestion.name)?.emoji;
  return (
    <Chip
      label={suggestion.name}
      labelColor={isAdded ? "primary" : "text"}
      leading={
        <View style={styles.picture}>
          {emoji && !isAdded ? (
            <AppText allowFontScaling={false}>{emoji}</AppText>
          ) : (
            <Icon
              name={isAdded ? "check-bold" : "plus"}
              size={18}
              color="primary"
            />
          )}
        </View>
      }
      style={isAdded && styles.added}
      {...touchableProps}
    />
  );
}

const themedStyles = createThemedStyles((colors) => ({
  // A fixed width keeps the later chips in position when the check mark replaces the emoji.
  picture: { alignItems: "center", width: 24 },
  added: {
    borderColor: colors.primaryTint,
    backgroundColor: colors.primaryTint,
  },
}));
