import {
  Circle,
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
} from "@expo/ui/swift-ui";
import {
  accessibilityHidden,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";

import type {
  EmptyWidgetProps,
  HomeWidgetFamily,
  HomeWidgetProps,
  WidgetMessage,
  WidgetRow,
} from "./types";

type TextStyle = Parameters<typeof font>[0] & {
  color: string;
  priority?: number;
};

/** Compiled to a string, so it can reference only its parameters and @expo/ui: see docs/widgets.md. */
export function HomeWidget(
  props: HomeWidgetProps | EmptyWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  const colorScheme = environment.colorScheme ?? "light";
  if (props.url === undefined) {
    const backgroundColor = colorScheme === "dark" ? "black" : "white";
    return (
      <VStack
        modifiers={[
          containerBackground(backgroundColor, "widget"),
          widgetURL("punnet://"),
        ]}
      >
        <Text>No list</Text>
      </VStack>
    );
  }

  const palette = props.palettes[colorScheme];
  const content =
    props.contentByFamily[environment.widgetFamily as HomeWidgetFamily];
  const { fontSize, minRowHeight, maxRowHeight } = content.metrics;
  const fullFrame = frame({
    maxWidth: Infinity,
    maxHeight: Infinity,
    alignment: "top",
  });
  // iOS 16, which has no `widgetContentMargins`, ignores `containerBackground`.
  // On later versions an opaque `background` would hide the text of a tinted widget.
  const contentBackgroundColor = environment.widgetContentMargins
    ? "clear"
    : palette.card;

  function renderText(text: string, style: TextStyle): ReactElement {
    return (
      <Text
        modifiers={[
          font({
            size: style.size ?? fontSize,
            weight: style.weight ?? "regular",
          }),
          foregroundStyle(style.color),
          lineLimit(1),
          layoutPriority(style.priority ?? 0),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderRow(row: WidgetRow, index: number): ReactElement {
    const rowFrame = frame({
      minHeight: minRowHeight,
      maxHeight: maxRowHeight,
    });
    if (row.kind !== "item") {
      const weight = row.kind === "store" ? "semibold" : "regular";
      return (
        <HStack key={index} modifiers={[rowFrame]}>
          {renderText(row.text, { color: palette.mutedText, size: 12, weight })}
        </HStack>
      );
    }
    return (
      <HStack key={index} spacing={0} modifiers={[rowFrame]}>
        <Circle
          modifiers={[
            foregroundStyle(row.color),
            frame({ width: 8, height: 8 }),
            padding({ trailing: 8 }),
          ]}
        />
        {renderText(row.text, { color: palette.text })}
        <Spacer minLength={4} />
        {content.hasAmounts &&
          renderText(row.amountText, { color: palette.mutedText, priority: 1 })}
      </HStack>
    );
  }

  function renderColumns(): ReactElement {
    return (
      <HStack spacing={16}>
        {content.columns.map((rows, index) => (
          <VStack
            key={index}
            alignment="leading"
            spacing={0}
            modifiers={[fullFrame]}
          >
            {rows.map(renderRow)}
          </VStack>
        ))}
      </HStack>
    );
  }

  function renderMessage(message: WidgetMessage): ReactElement {
    return (
      <VStack spacing={4} modifiers={[frame({ maxHeight: Infinity })]}>
        <Image
          systemName={message.symbolName}
          size={28}
          color={palette.primary}
          modifiers={[accessibilityHidden()]}
        />
        {renderText(message.title, { color: palette.text, weight: "semibold" })}
        {renderText(message.detail, { color: palette.mutedText, size: 12 })}
      </VStack>
    );
  }

  return (
    <VStack
      spacing={0}
      modifiers={[
        padding({ horizontal: 16, vertical: 14 }),
        fullFrame,
        background(contentBackgroundColor),
        containerBackground(palette.card, "widget"),
        widgetURL(props.url),
      ]}
    >
      <HStack spacing={0} modifiers={[frame({ height: 22 })]}>
        {renderText(props.title, { color: palette.primary, weight: "bold" })}
        <Spacer minLength={4} />
        {renderText(content.countText, {
          color: palette.text,
          weight: "bold",
          priority: 1,
        })}
      </HStack>
      {content.hasProgressBar && (
        <ProgressView
          value={props.doneFraction}
          modifiers={[
            progressViewStyle("linear"),
            tint(palette.primary),
            frame({ height: 16 }),
          ]}
        />
      )}
      {props.message ? renderMessage(props.message) : renderColumns()}
    </VStack>
  );
}
