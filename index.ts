import { registerRootComponent } from "expo";
import { createElement } from "react";

import { nativePlatformDialogs } from "@services/platformDialogs/nativePlatformDialogs";

import { App } from "./src/App";
import { createRuntime } from "./src/runtime";

const runtime = createRuntime({
  platformDialogs: nativePlatformDialogs,
});

registerRootComponent(() => createElement(App, { runtime }));
