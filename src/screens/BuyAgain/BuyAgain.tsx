import type { ReactElement } from "react";

import { ScreenFrame } from "@components/layout/ScreenFrame";

export function BuyAgain(): ReactElement {
  return <ScreenFrame />;
}
