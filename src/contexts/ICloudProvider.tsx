import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
} from "react";

import type { ICloudCommands } from "@sync/iCloud/createICloudSync";

const ICloudContext = createContext<ICloudCommands | undefined>(undefined);

export function ICloudProvider({
  commands,
  children,
}: PropsWithChildren<{ commands: ICloudCommands }>): ReactElement {
  return <ICloudContext value={commands}>{children}</ICloudContext>;
}

export function useICloud(): ICloudCommands {
  const commands = use(ICloudContext);
  if (!commands)
    throw new Error("useICloud requires an ICloudProvider ancestor");
  return commands;
}
