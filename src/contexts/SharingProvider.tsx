import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
} from "react";

import type { SharingCommands } from "@sync/sharing/createSharing";

const SharingContext = createContext<SharingCommands | undefined>(undefined);

export function SharingProvider({
  commands,
  children,
}: PropsWithChildren<{ commands: SharingCommands }>): ReactElement {
  return <SharingContext value={commands}>{children}</SharingContext>;
}

export function useSharing(): SharingCommands {
  const commands = use(SharingContext);
  if (!commands)
    throw new Error("useSharing requires a SharingProvider ancestor");
  return commands;
}
