import {
  studioClosureEndpoints,
  type StudioPeriod,
} from "@hotcue/core/api/studioClosures";
import { formatCount } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import Notice from "@/src/components/Notice";
import QueryState from "@/src/components/QueryState";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";

type Props = { period: StudioPeriod };

export default function ClosurePreview({ period }: Props): ReactElement {
  const previewQuery = useEndpointQuery(studioClosureEndpoints.preview, {
    query: period,
  });
  return (
    <QueryState query={previewQuery} isInline>
      {({ cancelledBookingCount }) =>
        cancelledBookingCount === 0 ? (
          <Notice tone="info" message="Nobody has booked that time." />
        ) : (
          <Notice
            tone="warning"
            message={`This cancels ${formatCount(cancelledBookingCount, "booking")}. Each member gets an e-mail with the reason.`}
          />
        )
      }
    </QueryState>
  );
}
