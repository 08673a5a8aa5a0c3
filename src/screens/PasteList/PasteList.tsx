import type { ReactElement } from "react";

import { ScreenFrame } from "@components/layout/ScreenFrame";

export function PasteList(): ReactElement {
  return <ScreenFrame />;
}
