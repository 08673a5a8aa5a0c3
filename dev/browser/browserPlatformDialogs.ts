import type { PlatformDialogs } from "@services/platformDialogs/PlatformDialogs";

function showDialog(description: string): void {
  console.info(description);
  window.alert(description);
}

export const browserPlatformDialogs: PlatformDialogs = {
  openSettings: async () =>
    showDialog("A phone would now open Punnet's page in Settings."),
  async shareText(text) {
    console.info(text);
    // Unlike an alert, a prompt lets the text be copied.
    window.prompt("A phone would now share this text.", text);
  },
};
