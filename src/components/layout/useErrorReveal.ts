import {
  createContext,
  type RefObject,
  use,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import type { View } from "react-native";

type ErrorReveal = {
  revealError: (errorRef: RefObject<View | null>) => void;
  saveAttemptCount: number;
};

export const ErrorRevealContext = createContext<ErrorReveal | null>(null);

/** Returns the ref of a view that the enclosing sheet, if any, scrolls to on mount and on each attempt to save. */
export function useErrorReveal(): RefObject<View | null> {
  const errorRef = useRef<View>(null);
  const context = use(ErrorRevealContext);
  const revealError = useEffectEvent(() => context?.revealError(errorRef));

  useEffect(() => {
    revealError();
  }, [context?.saveAttemptCount]);

  return errorRef;
}
