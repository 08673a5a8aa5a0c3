import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { listChanged } from "@state/lists/listsSlice";
import {
  fillField,
  performAccessibilityAction,
  pressButton,
  pressRadio,
  renderApp,
  submitField,
} from "@test/renderApp";
import { getList } from "@test/startRuntime";

const WEEKLY = {
  name: "Weekly",
  items: [{ name: "Milk" }, { name: "Tea" }, { name: "Jam", checked: true }],
};

test("a new list is saved with its name and icon", async () => {
  const runtime = await renderApp();

  await pressButton("Create list");
  fillField("List name", " Party ");
  await pressRadio("Cake");
  await pressButton("Create list");

  expect(getList(runtime, "Party").header.icon).toBe("cake");
});

test.each([
  ["  ", "Give the list a name."],
  ["a".repeat(61), "Use up to 60 characters. This has 61."],
])(
  "the list name %j gets an inline message and stays in its field",
  async (name, message) => {
    await renderApp();
    await pressButton("Create list");

    await submitField("List name", name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("List name")).toHaveProp("value", name);
  },
);

test("a row shows its open and total counts", async () => {
  await renderApp({ lists: [WEEKLY] });

  expect(screen.getByText("2/3 to buy")).toBeOnTheScreen();
});

test("a shared list has a badge", async () => {
  const runtime = await renderApp({ lists: [WEEKLY] });

  await act(
    async () =>
      void runtime.reduxStore.dispatch(
        listChanged({ ...getList(runtime), isShared: true }),
      ),
  );

  expect(screen.getByText("Shared")).toBeOnTheScreen();
});

test("the Edit action renames a list", async () => {
  await renderApp({ lists: [WEEKLY] });

  await performAccessibilityAction("Weekly", "Edit");
  await submitField("List name", "Monthly");

  expect(screen.getByRole("button", { name: "Monthly" })).toBeOnTheScreen();
});

test("the Delete action removes a list after confirmation", async () => {
  await renderApp({ lists: [WEEKLY] });

  await performAccessibilityAction("Weekly", "Delete");
  await pressButton("Delete list");

  expect(screen.getByText("No lists yet")).toBeOnTheScreen();
});

test("cancelling the confirmation keeps the list", async () => {
  await renderApp({ lists: [WEEKLY] });

  await performAccessibilityAction("Weekly", "Delete");
  await pressButton("Cancel");

  expect(screen.getByRole("button", { name: "Weekly" })).toBeOnTheScreen();
});

test("a screen reader hears the confirmation", async () => {
  await renderApp({ lists: [WEEKLY] });

  await performAccessibilityAction("Weekly", "Delete");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Delete Weekly? Its 3 items will be deleted too. This can't be undone.",
  );
});

test("five chips show the most recently opened lists first", async () => {
  await renderApp({
    lists: ["A", "B", "C", "D", "E", "F"].map((name) => ({ name })),
  });

  await pressButton("Recent list C");
  await pressButton("Back");
  await pressButton("F");
  await pressButton("Back");

  const chipLabels = screen
    .getAllByLabelText(/^Recent list/)
    .map((chip) => chip.props.accessibilityLabel.at(-1));
  expect(chipLabels).toEqual(["F", "C", "A", "B", "D"]);
});

test("a single list has no chip", async () => {
  await renderApp({ lists: [WEEKLY] });

  expect(screen.queryByLabelText(/^Recent list/)).toBeNull();
});
