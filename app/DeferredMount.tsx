import { useDeferredValue, type ReactNode } from "react";

/** Renders `children` in an interruptible pass after the first commit, so that the tap that opened them shows at once. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
