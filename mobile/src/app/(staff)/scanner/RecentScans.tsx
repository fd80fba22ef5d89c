import { scanEndpoints, type ScanLog } from "@hotcue/core/api/scan";
import { SCAN_KIND_LABELS, SCAN_METHOD_LABELS } from "@hotcue/core/labels";
import { getScanLabel } from "@hotcue/core/rules/scan";
import { getWallClockTime } from "@hotcue/core/time/venueTime";
import { memo, type ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import DividedList from "@/src/components/DividedList";
import ListRow from "@/src/components/ListRow";
import QueryState from "@/src/components/QueryState";
import { SCAN_COLOR_TONES } from "@/src/constants/statusTones";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useProfile } from "@/src/lib/resources/profile";
import { joinPhrases } from "@/src/lib/scanner/scanText";

const RECENT_SCAN_COUNT = 20;

function describeScan(scan: ScanLog, timeZone: string): string {
  const summary = joinPhrases(
    scan.kind && SCAN_KIND_LABELS[scan.kind],
    getWallClockTime(scan.at, timeZone),
    scan.method !== "scan" && SCAN_METHOD_LABELS[scan.method],
  );
  const isReasonShown = scan.result !== "ok" && scan.result !== "invalid";
  return isReasonShown ? `${summary}\n${scan.reason}` : summary;
}

function RecentScans(): ReactElement {
  const { timeZone } = useProfile().venue;
  const query = useEndpointQuery(scanEndpoints.listRecent, {
    query: { limit: RECENT_SCAN_COUNT },
  });
  return (
    <>
      <AppText variant="cardTitle">Recent scans</AppText>
      <QueryState query={query} isInline>
        {({ items }) => (
          <DividedList>
            {items.length === 0 && (
              <AppText variant="secondary">
                Everyone you scan or check in shows up here.
              </AppText>
            )}
            {items.map((scan) => (
              <ListRow
                key={scan.id}
                title={scan.displayName ?? "Unknown code"}
                subtitle={describeScan(scan, timeZone)}
              >
                <Badge
                  label={getScanLabel(scan)}
                  tone={SCAN_COLOR_TONES[scan.color]}
                />
              </ListRow>
            ))}
          </DividedList>
        )}
      </QueryState>
    </>
  );
}

// Keeps the list out of the render that shows a result.
export default memo(RecentScans);
