import type { ReactNode } from "react";
import { useLazyComponent } from "@/src/lib/useLazyComponent";

type Props = { onRevoke: () => void; children: ReactNode };

/** Shows `children` without the swipe until the gesture libraries, a quarter of the browser's JavaScript, have loaded. */
export default function LazySwipeToRevoke(props: Props): ReactNode {
  const { data: SwipeToRevoke } = useLazyComponent(
    "SwipeToRevoke",
    () => import("@/src/app/(member)/guests/SwipeToRevoke"),
  );
  return SwipeToRevoke ? <SwipeToRevoke {...props} /> : props.children;
}
