export type PlatformDialogs = {
  /** Opens this app's page in the system's Settings app. */
  openSettings: () => Promise<void>;
};
