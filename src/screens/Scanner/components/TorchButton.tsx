import type { ReactElement } from "react";

import { Touchable } from "@components/buttons/Touchable";
import { Icon } from "@components/media/Icon";
import { radii, sizes } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

type TorchButtonProps = { isOn: boolean; onChange: (isOn: boolean) => void };

export function TorchButton({
  isOn,
  onChange,
}: TorchButtonProps): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <Touchable
      role="switch"
      aria-label="Torch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.button, isOn && styles.checked]}
    >
      <Icon name="flashlight" color={isOn ? "onAccent" : "text"} />
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.round,
    backgroundColor: colors.tile,
  },
  checked: { backgroundColor: colors.accent },
}));
