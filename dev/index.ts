import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { createRuntime } from "../src/runtime";
import { installBrowserShims } from "./browser/installBrowserShims";
import { createDevServices } from "./createDevServices";
import { DevApp } from "./DevApp";

if (Platform.OS === "web") installBrowserShims();

const services = createDevServices();
const runtime = createRuntime(services);

registerRootComponent(() => createElement(DevApp, { runtime, services }));
