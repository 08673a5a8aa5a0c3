import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { Runtime } from "./runtime";

const TASK_NAME = "punnet.sync";
/** The shortest interval that the systems accept. They decide when the task runs. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the entry module loads: a background launch may mount no component. */
export function registerBackgroundTask(runtime: Runtime): void {
  defineTask(TASK_NAME, async () =>
    (await runtime.syncAllData())
      ? BackgroundTaskResult.Success
      : BackgroundTaskResult.Failed,
  );
  registerTaskAsync(TASK_NAME, {
    minimumInterval: MINIMUM_INTERVAL_MINUTES,
  }).catch((error) =>
    console.warn("Registering the background task failed", error),
  );
}
