import { parse, useLinkingURL } from "expo-linking";
import { type ReactElement, useEffect, useState } from "react";
import { DevSettings, Platform } from "react-native";
import { Provider as ReduxProvider } from "react-redux";

import { AppearanceProvider } from "@contexts/AppearanceProvider";

import { App } from "../src/App";
import type { Runtime } from "../src/runtime";
import type { DevServices } from "./createDevServices";
import { DevPanel } from "./panel/DevPanel";
import { loadHousehold } from "./samples/loadHousehold";
import { SAMPLES } from "./samples/samples";

type DevAppProps = { runtime: Runtime; services: DevServices };

/** The product plus its dev panel. The launch URL accepts `?panel=1` and `?sample=<key of SAMPLES>`. */
export function DevApp({ runtime, services }: DevAppProps): ReactElement {
  const url = useLinkingURL();
  const [launchParameters] = useState(() =>
    url ? parse(url).queryParams : null,
  );
  const [isPanelOpen, setIsPanelOpen] = useState(
    launchParameters?.panel === "1",
  );

  useEffect(() => {
    if (Platform.OS !== "web")
      DevSettings.addMenuItem("Punnet dev panel", () => setIsPanelOpen(true));
  }, []);

  useEffect(() => {
    const sample = SAMPLES.find(({ key }) => key === launchParameters?.sample);
    if (!sample) return;
    void runtime
      .start()
      .then(() =>
        runtime.reduxStore.dispatch(loadHousehold(sample.createHousehold())),
      );
  }, [launchParameters, runtime]);

  return (
    <>
      <App runtime={runtime} />
      {isPanelOpen && (
        <ReduxProvider store={runtime.reduxStore}>
          <AppearanceProvider>
            <DevPanel
              runtime={runtime}
              services={services}
              onClose={() => setIsPanelOpen(false)}
            />
          </AppearanceProvider>
        </ReduxProvider>
      )}
    </>
  );
}
