export type PlatformDialogs = {
  /** Opens this app's page in the system's Settings app. */
  openSettings: () => Promise<void>;
  /** Opens the system's share dialog. */
  shareText: (text: string) => Promise<void>;
};
