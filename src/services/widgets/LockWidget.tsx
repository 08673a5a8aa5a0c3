import { Gauge, Text, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { ReactElement } from "react";

import type { LockWidgetProps } from "./types";

/** Compiled to a string, so it can reference only its parameters and @expo/ui: see docs/widgets.md. */
export function LockWidget(props: Partial<LockWidgetProps>): ReactElement {
  "widget";
  const text = props.text ?? "No list";
  // The extension does not render a Gauge's labels, so the text is stacked on it.
  return (
    <ZStack
      modifiers={[
        accessibilityElement("ignore"),
        accessibilityLabel(props.accessibilityLabel ?? text),
        containerBackground("clear", "widget"),
        widgetURL(props.url ?? "punnet://"),
      ]}
    >
      <Gauge
        value={props.doneFraction ?? 0}
        modifiers={[gaugeStyle("circularCapacity")]}
      />
      <Text
        modifiers={[
          font({ size: 16, weight: "semibold" }),
          lineLimit(1),
          minimumScaleFactor(0.4),
          frame({ width: 40 }),
        ]}
      >
        {text}
      </Text>
    </ZStack>
  );
}
