import { useCallback, useRef, useState } from "react";

import { useToast } from "./useToast";

/**
 * Returns `runAction(action)`, which awaits `action()` and shows its failure as a toast. It resolves
 * to the action's result, or to undefined after a failure.
 */
export function useRunAction() {
  const { showError } = useToast();
  return useCallback(
    async (action) => {
      try {
        return await action();
      } catch (error) {
        showError(error);
        return undefined;
      }
    },
    [showError],
  );
}

/** Like useRunAction, for one `action` with a busy state. Calls made while it runs are ignored. */
export function useAsyncAction(action) {
  const runAction = useRunAction();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function startAction(...args) {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    setIsRunning(true);
    const result = await runAction(() => action(...args));
    isRunningRef.current = false;
    setIsRunning(false);
    return result;
  }

  return [startAction, isRunning];
}
