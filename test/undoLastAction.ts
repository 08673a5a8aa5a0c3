import { runToastCommand } from "@state/toast/runToastCommand";

import type { Runtime } from "../src/runtime";

/** Runs the command of the current toast's button. */
export function undoLastAction({ reduxStore }: Runtime) {
  const action = reduxStore.getState().toast.current?.action;
  if (!action) throw new Error("No toast with an action is shown");
  reduxStore.dispatch(runToastCommand(action.command));
}
