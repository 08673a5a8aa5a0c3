import { useEffect, useRef, useState } from "react";

import type { Result } from "@domain/result";

type CommandState = {
  isRunning: boolean;
  error: string | undefined;
  setError: (message: string | undefined) => void;
  /** Does nothing while another command runs. `onSuccess` is skipped once the component has unmounted. */
  runCommand: <Value>(
    command: () => Promise<Result<Value>>,
    onSuccess?: (value: Value) => void,
  ) => Promise<void>;
};

/** Tracks one asynchronous command at a time. */
export function useCommand(): CommandState {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<string>();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const runCommand: CommandState["runCommand"] = async (command, onSuccess) => {
    if (isRunning) return;
    setIsRunning(true);
    setError(undefined);
    const result = await command();
    setIsRunning(false);
    if (!result.ok) setError(result.message);
    else if (isMountedRef.current) onSuccess?.(result.value);
  };

  return { isRunning, error, setError, runCommand };
}
