/** Holds one secret text. A rejected read means "try later", not "signed out". */
export type CredentialStorage = {
  readCredentials: () => Promise<string | null>;
  writeCredentials: (text: string) => Promise<void>;
  deleteCredentials: () => Promise<void>;
};
