import { screen } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";
import { Appearance } from "react-native";

import { darkColors } from "@constants/theme";
import { dropRequest } from "@test/fakes/backend/backendClient";
import {
  fillField,
  pressButton,
  pressRadio,
  restartApp,
  submitField,
} from "@test/renderApp";
import { renderSettings } from "@test/renderSettings";
import { queryButton, renderOwnerSheet } from "@test/sharing/renderSharedList";
import { getList } from "@test/startRuntime";

describe("with two lists, the widget setting", () => {
  async function renderWidgetSheet() {
    const setup = await renderSettings({
      lists: [{ name: "Weekly" }, { name: "Party" }],
    });
    await pressButton("Widget list");
    return setup;
  }

  test("starts on the first list", async () => {
    await renderWidgetSheet();

    expect(screen.getByRole("radio", { name: "Weekly" })).toBeChecked();
  });

  test("shows the chosen list in its row", async () => {
    await renderWidgetSheet();

    await pressRadio("Party");

    expect(queryButton("Widget list")).toHaveAccessibilityValue({
      text: "Party",
    });
  });

  test("publishes the chosen list to the widgets", async () => {
    const { widgetPublisher } = await renderWidgetSheet();

    await pressRadio("Party");

    expect(widgetPublisher.getSnapshot()?.listName).toBe("Party");
  });
});

test("without lists, the widget sheet says to create one", async () => {
  await renderSettings();

  await pressButton("Widget list");

  expect(screen.getByText(/^Create a list/)).toBeOnTheScreen();
});

test("a phone without widgets has no widget setting", async () => {
  const { runtime, widgetPublisher } = await renderSettings();
  widgetPublisher.hasWidgets = false;

  await restartApp(runtime);
  await pressButton("Settings");

  expect(queryButton("Widget list")).toBeNull();
});

test("Dark survives a restart", async () => {
  const { runtime } = await renderSettings();
  await pressRadio("Dark");

  await restartApp(runtime);

  expect(screen.getByText("Lists")).toHaveStyle({ color: darkColors.text });
});

test("Dark makes the status bar's text light", async () => {
  await renderSettings();

  await pressRadio("Dark");

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe("light");
});

test("each change of appearance reaches the native views", async () => {
  await renderSettings();
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  await pressRadio("Dark");
  await pressRadio("Automatic");

  expect(setColorScheme.mock.calls).toEqual([["dark"], ["unspecified"]]);
});

test.each([
  ["Clear history", "Nothing remembered"],
  ["Cancel", "2 items remembered"],
])(
  "%s in the history's confirmation leaves %s",
  async (label, expectedText) => {
    await renderSettings({ history: [{ name: "Eggs" }, { name: "Tea" }] });

    await pressButton("Clear autocomplete history");
    await pressButton(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  ["alex", /this phone and in your own iCloud/],
  ["android", /this phone and in its backups/],
] as const)(
  "Privacy tells %s where private data is",
  async (accountName, expectedText) => {
    await renderSettings({}, accountName);

    await pressButton("Privacy");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test("someone who has never shared has no account settings", async () => {
  await renderSettings();

  expect(queryButton("Sharing name")).toBeNull();
  expect(queryButton("Delete sharing account")).toBeNull();
});

describe("for the owner of a shared list", () => {
  async function renderAccountSheet(rowLabel: string) {
    const setup = await renderOwnerSheet();
    for (const label of ["Close", "Back", "Settings", rowLabel])
      await pressButton(label);
    return setup;
  }

  test("a new sharing name reaches the partner", async () => {
    const { sam } = await renderAccountSheet("Sharing name");

    await submitField("Your name", "Alexandra");

    expect(queryButton("Sharing name")).toHaveAccessibilityValue({
      text: "Alexandra",
    });
    expect(getList(sam.runtime).participants[0]?.displayName).toBe("Alexandra");
  });

  test("a failed rename shows its error and keeps the draft", async () => {
    const { network } = await renderAccountSheet("Sharing name");
    network.transport = dropRequest;

    await submitField("Your name", "Alexandra");

    expect(screen.getByText(/Couldn't reach Punnet/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Alexandra");
  });

  test("closing a changed name asks first", async () => {
    await renderAccountSheet("Sharing name");
    fillField("Your name", "Alexandra");

    await pressButton("Close");

    expect(queryButton("Discard")).toBeOnTheScreen();
  });

  test("deleting the account ends the sharing and keeps the list", async () => {
    const { server } = await renderAccountSheet("Delete sharing account");

    await pressButton("Delete account");
    await pressButton("Back");

    expect(server.lists.size).toBe(0);
    expect(queryButton("Weekly")).toHaveAccessibilityValue({
      text: "1/1 to buy",
    });
  });

  test("a failed deletion shows its error", async () => {
    const { network } = await renderAccountSheet("Delete sharing account");
    network.transport = dropRequest;

    await pressButton("Delete account");

    expect(screen.getByText(/Couldn't reach Punnet/)).toBeOnTheScreen();
  });
});
