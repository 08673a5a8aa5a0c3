import type { WidgetEnvironment } from "expo-widgets";

import type { WidgetSnapshot } from "@domain/widgets/types";
import {
  formatHomeWidgetProps,
  formatLockWidgetProps,
} from "@services/widgets/formatWidgetProps";
import { HomeWidget } from "@services/widgets/HomeWidget";
import { LockWidget } from "@services/widgets/LockWidget";
import type { HomeWidgetFamily } from "@services/widgets/types";

import { evaluateLayout, type WidgetNode } from "./widgetRuntime";

export const HOME_WIDGET_FAMILIES = [
  "systemSmall",
  "systemMedium",
  "systemLarge",
] as const;

export function getChildren(node: WidgetNode): WidgetNode[] {
  return [node.props.children].flat().filter((child) => !!child);
}

export function findModifier(node: WidgetNode, type: string) {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}

function flattenTree(node: WidgetNode): WidgetNode[] {
  return [node, ...getChildren(node).flatMap(flattenTree)];
}

function getColor(node: WidgetNode, modifierType = "foregroundStyle") {
  const style = findModifier(node, modifierType)?.style;
  return (style as { color: string } | undefined)?.color;
}

/** Runs `layout` in expo-widgets' runtime. `texts` and `dotColors` are in reading order. */
export function renderWidget(
  layout: unknown,
  props: object,
  environment: Partial<WidgetEnvironment>,
) {
  const root = evaluateLayout(layout, props, environment);
  const nodes = flattenTree(root);
  const textNodes = nodes.filter((node) => node.props.text);
  return {
    root,
    nodes,
    texts: textNodes.map((node) => node.props.text),
    colorsByText: Object.fromEntries(
      textNodes.map((node) => [node.props.text, getColor(node)]),
    ),
    dotColors: nodes
      .filter((node) => node.type === "CircleView")
      .map((node) => getColor(node)),
    backgroundColor: getColor(root, "containerBackground"),
    doneFraction: nodes.find((node) => "value" in node.props)?.props.value,
    accessibilityLabel: findModifier(root, "accessibilityLabel")?.label,
    url: findModifier(root, "widgetURL")?.url,
  };
}

export function renderHomeWidget(
  snapshot: WidgetSnapshot | null,
  widgetFamily: HomeWidgetFamily,
  colorScheme: WidgetEnvironment["colorScheme"] = "light",
) {
  return renderWidget(HomeWidget, formatHomeWidgetProps(snapshot, "."), {
    widgetFamily,
    colorScheme,
  });
}

export function renderLockWidget(snapshot: WidgetSnapshot | null) {
  return renderWidget(LockWidget, formatLockWidgetProps(snapshot), {
    widgetFamily: "accessoryCircular",
  });
}
