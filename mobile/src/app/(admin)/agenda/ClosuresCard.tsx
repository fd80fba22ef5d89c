import {
  studioClosureEndpoints,
  type StudioClosure,
} from "@hotcue/core/api/studioClosures";
import { formatDateTimeRange } from "@hotcue/core/time/format";
import { useState, type ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import DividedList from "@/src/components/DividedList";
import ListRow from "@/src/components/ListRow";
import QueryState from "@/src/components/QueryState";
import { useInfiniteEndpointQuery } from "@/src/lib/api/paging";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useProfile } from "@/src/lib/resources/profile";

export default function ClosuresCard(): ReactElement {
  const { timeZone } = useProfile().venue;
  const closuresQuery = useInfiniteEndpointQuery(studioClosureEndpoints.list, {
    query: {},
  });
  const reopenMutation = useEndpointMutation(studioClosureEndpoints.remove, {
    successMessage: "Studio reopened",
  });
  const [closureToRemove, setClosureToRemove] = useState<StudioClosure>();

  function describeClosure({
    studioName,
    startsAt,
    endsAt,
  }: StudioClosure): string {
    return `${studioName}, ${formatDateTimeRange(startsAt, endsAt, timeZone)}`;
  }

  return (
    <Card title="Current and planned closures">
      <QueryState query={closuresQuery} isInline>
        {(closures) =>
          closures.length === 0 ? (
            <AppText variant="secondary">
              Every studio is open for booking.
            </AppText>
          ) : (
            <DividedList>
              {closures.map((closure) => (
                <ListRow
                  key={closure.id}
                  title={describeClosure(closure)}
                  subtitle={closure.reason}
                >
                  <Button
                    label="Reopen"
                    accessibilityLabel={`Reopen ${describeClosure(closure)}`}
                    variant="secondary"
                    onPress={() => setClosureToRemove(closure)}
                  />
                </ListRow>
              ))}
            </DividedList>
          )
        }
      </QueryState>
      {closuresQuery.hasNextPage && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => closuresQuery.fetchNextPage()}
        />
      )}
      {closureToRemove && (
        <ConfirmDialog
          title={`Reopen ${closureToRemove.studioName}?`}
          message={`Members can book ${describeClosure(closureToRemove)} again. Bookings that the closure cancelled stay cancelled.`}
          confirmLabel="Reopen"
          onConfirm={() =>
            reopenMutation.mutateAsync({ params: { id: closureToRemove.id } })
          }
          onClose={() => setClosureToRemove(undefined)}
        />
      )}
    </Card>
  );
}
