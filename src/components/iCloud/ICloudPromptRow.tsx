import type { ReactElement } from "react";

import type { ICloudPrompt } from "@domain/iCloud/types";

import { MenuRow } from "../buttons/MenuRow";

const ROWS_BY_PROMPT = {
  accountChange: {
    icon: "account-switch-outline",
    label: "New iCloud account",
    caption: "Choose whether to sync",
  },
  signIn: {
    icon: "account-multiple-outline",
    label: "Get your shared lists",
    caption: "Sign in on this phone too",
  },
} as const;

type ICloudPromptRowProps = {
  prompt: ICloudPrompt;
  onOpen: (prompt: ICloudPrompt) => void;
};

export function ICloudPromptRow({
  prompt,
  onOpen,
}: ICloudPromptRowProps): ReactElement {
  return (
    <MenuRow
      {...ROWS_BY_PROMPT[prompt]}
      hasChevron
      onPress={() => onOpen(prompt)}
    />
  );
}
