import { hide as hideSplashScreen } from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";

import { ErrorScreen } from "@components/feedback/ErrorScreen";
import { useAppFonts } from "@hooks/useAppFonts";
import { useAppSelector } from "@state/hooks";

import type { Runtime } from "./runtime";

/** Starts `runtime`, and replaces the splash screen with `children` once data and fonts are loaded. */
export function StartupGate({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactNode {
  const loadState = useAppSelector((state) => state.storageStatus.loadState);
  const isReady = useAppFonts() && loadState !== "loading";

  useEffect(() => {
    void runtime.start();
  }, [runtime]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (loadState === "loaded") return children;
  return (
    <ErrorScreen
      title="Couldn't open your lists"
      message="Your phone's storage didn't answer. Nothing has been changed or deleted."
      onRetry={runtime.start}
    />
  );
}
