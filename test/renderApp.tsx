import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { SampleItem } from "@dev/samples/loadHousehold";

import { App } from "../src/App";
import type { Runtime } from "../src/runtime";
import {
  restartRuntime,
  type RuntimeOptions,
  startRuntime,
} from "./startRuntime";

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function renderRuntime(runtime: Runtime) {
  render(<App runtime={runtime} />);
  await advanceTime(0);
  return runtime;
}

/** Renders the whole app, with its real reducers and navigator, on Lists home. */
export async function renderApp(options?: RuntimeOptions) {
  return renderRuntime(await startRuntime(options));
}

/** Renders the app with a list called "Weekly" open, and the stores Market and Bakery. */
export async function renderOpenList(
  items: SampleItem[] = [],
  options?: RuntimeOptions,
) {
  const runtime = await renderApp({
    storeNames: ["Market", "Bakery"],
    lists: [{ name: "Weekly", items }],
    ...options,
  });
  await pressButton("Weekly");
  return runtime;
}

export async function restartApp(runtime: Runtime) {
  screen.unmount();
  return renderRuntime(await restartRuntime(runtime));
}

/** Opens `url` in the running app, as a widget or another app does. */
export async function openUrl(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
  await advanceTime(0);
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export const pressButton = (name: string | RegExp) =>
  pressControl("button", name);
export const pressRadio = (name: string) => pressControl("radio", name);
export const pressCheckbox = (name: string) => pressControl("checkbox", name);

export function fillField(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), "focus");
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Fills the field and presses Return. */
export async function submitField(label: string, text: string) {
  fillField(label, text);
  fireEvent(screen.getByLabelText(label), "submitEditing");
  await advanceTime(0);
}

export async function performAccessibilityAction(
  controlName: string,
  actionName: string,
) {
  fireEvent(
    screen.getByRole(/^(button|checkbox)$/, { name: controlName }),
    "accessibilityAction",
    { nativeEvent: { actionName } },
  );
  await advanceTime(0);
}

/** Returns the open list's store headers and item names, from top to bottom. */
export function readRows(): string[] {
  const [, ...rows] = screen.getAllByRole(/^(heading|checkbox)$/);
  return rows.map(
    ({ props }) => props.accessibilityLabel ?? `# ${props.children}`,
  );
}
