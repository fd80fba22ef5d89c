import type { ReactNode } from "react";
import { useLazyComponent } from "@/src/lib/ui/useLazyComponent";

type Props = { onRevoke: () => void; children: ReactNode };

/** Shows `children` without the swipe until the gesture libraries, a quarter of the browser's JavaScript, have loaded. */
export default function SwipeToRevoke(props: Props): ReactNode {
  const { data: RevokeSwipeable } = useLazyComponent(
    "RevokeSwipeable",
    () => import("@/src/app/(member)/guests/RevokeSwipeable"),
  );
  return RevokeSwipeable ? <RevokeSwipeable {...props} /> : props.children;
}
