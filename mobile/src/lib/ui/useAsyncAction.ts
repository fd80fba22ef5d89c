import { useRef, useState } from "react";
import { getErrorMessage } from "@/src/lib/api/errors";
import { showToast } from "@/src/lib/ui/toast";

/** While the promise that `action` returns is pending, further calls are ignored. A rejection is shown as a toast. */
export function useAsyncAction(action: () => unknown): {
  isRunning: boolean;
  runAction: () => void;
} {
  const [isRunning, setIsRunning] = useState(false);
  // State updates are batched, so a second tap can arrive before `isRunning` is rendered.
  const isRunningRef = useRef(false);

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Object && "then" in result)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void Promise.resolve(result)
      .catch((error: unknown) => showToast(getErrorMessage(error), "danger"))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { isRunning, runAction };
}
