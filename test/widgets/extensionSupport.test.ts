import { readFileSync } from "node:fs";

import { buildNumberedItems, buildSnapshot } from "./builders";
import { renderHomeWidget, renderLockWidget } from "./renderWidget";

// A release build silently omits a view or modifier that the Swift code does not handle.

function readLibraryFile(filePath: string) {
  return readFileSync(`node_modules/${filePath}`, "utf8");
}

function renderAllNodes() {
  const snapshot = buildSnapshot(buildNumberedItems(20));
  return [
    renderHomeWidget(snapshot, "systemLarge"),
    renderHomeWidget(null, "systemLarge"),
    renderLockWidget(snapshot),
  ].flatMap((widget) => widget.nodes);
}

test("the extension renders every view of the layouts", () => {
  const source = readLibraryFile("expo-widgets/ios/Widgets/DynamicView.swift");

  const unsupportedNodes = renderAllNodes().filter(
    (node) => !source.includes(`case "${node.type}":`),
  );

  expect(unsupportedNodes).toEqual([]);
});

test("the extension registers every modifier of the layouts", () => {
  const source =
    readLibraryFile("@expo/ui/ios/Modifiers/ViewModifierRegistry.swift") +
    readLibraryFile("expo-widgets/ios/Widgets/WidgetModifiers.swift");

  const unsupportedModifiers = renderAllNodes()
    .flatMap((node) => node.props.modifiers ?? [])
    .filter((modifier) => !source.includes(`register("${modifier.$type}")`));

  expect(unsupportedModifiers).toEqual([]);
});
