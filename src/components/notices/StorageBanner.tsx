import type { ReactElement } from "react";

import { useAppDispatch, useAppSelector } from "@state/hooks";
import { readFailuresDismissed } from "@state/storageStatus/storageStatusSlice";

import { WarningBanner } from "../feedback/WarningBanner";
import { describeReadFailures } from "./describeReadFailures";

/** Reports a failing save, or stored values that could not be opened. */
export function StorageBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { hasFailedWrite, readFailures } = useAppSelector(
    (state) => state.storageStatus,
  );

  if (hasFailedWrite) {
    return (
      <WarningBanner
        title="Your latest changes aren't saved yet"
        message="Punnet keeps trying. Check that your phone has free space."
      />
    );
  }
  if (readFailures.length === 0) return null;
  return (
    <WarningBanner
      {...describeReadFailures(readFailures)}
      action={{ label: "OK", onPress: () => dispatch(readFailuresDismissed()) }}
    />
  );
}
