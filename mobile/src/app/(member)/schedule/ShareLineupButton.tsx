import type { Lineup } from "@hotcue/core/api/schedule";
import { useEffect, type ReactElement } from "react";
import Button from "@/src/components/Button";
import { downloadFile } from "@/src/lib/api/download";
import { shareLineup } from "@/src/lib/resources/schedule";

type Props = { lineup: Lineup };

export default function ShareLineupButton({ lineup }: Props): ReactElement {
  // A browser opens its share sheet only shortly after the tap, so the image goes into the HTTP cache first.
  // After a failure here, the tap downloads it again and reports the error.
  useEffect(() => {
    downloadFile(lineup.graphicUrl).catch(() => undefined);
  }, [lineup.graphicUrl]);

  return (
    <Button
      label="Share lineup"
      icon="share-2"
      isOnlineOnly
      onPress={() => shareLineup(lineup)}
    />
  );
}
