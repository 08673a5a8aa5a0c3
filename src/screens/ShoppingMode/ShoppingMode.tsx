import type { ReactElement } from "react";

import { ScreenFrame } from "@components/layout/ScreenFrame";

export function ShoppingMode(): ReactElement {
  return <ScreenFrame />;
}
