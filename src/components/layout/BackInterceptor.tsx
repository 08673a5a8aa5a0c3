import { useBackInterception } from "@hooks/useBackInterception";

/** Applies `useBackInterception` only while it is rendered. */
export function BackInterceptor({ onBack }: { onBack: () => void }): null {
  useBackInterception(onBack);
  return null;
}
