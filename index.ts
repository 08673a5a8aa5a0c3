import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";

import { nativePlatformDialogs } from "@services/platformDialogs/nativePlatformDialogs";
import { createHttpProductFetcher } from "@services/productFetcher/httpProductFetcher";

import { App } from "./src/App";
import { createRuntime } from "./src/runtime";

const runtime = createRuntime({
  platformDialogs: nativePlatformDialogs,
  productFetcher: createHttpProductFetcher(
    Constants.expoConfig?.extra?.contact,
  ),
});

registerRootComponent(() => createElement(App, { runtime }));
