import type { VenueEvent } from "@hotcue/core/api/events";
import { validateSeatRequest } from "@hotcue/core/rules/orders";
import { useState, type ReactElement } from "react";
import FreeTicketsModal from "@/src/app/(admin)/eventDetail/FreeTicketsModal";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import EmptyState from "@/src/components/EmptyState";
import OrdersTable from "@/src/components/OrdersTable";
import Row from "@/src/components/Row";
import { formatSeatsLeft } from "@/src/lib/resources/events";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { event: VenueEvent };

export default function FreeTicketsTab({ event }: Props): ReactElement {
  const [isGiving, setIsGiving] = useState(false);
  const refusal = validateSeatRequest(event, 1, useVenueTime().now);
  return (
    <>
      <Card>
        <Row gap="md" isWrapping justify="space-between">
          <AppText>{`Free tickets count against capacity. ${formatSeatsLeft(event)}.`}</AppText>
          <Button
            label="Give free tickets"
            icon="gift"
            blockedReason={refusal?.message}
            onPress={() => setIsGiving(true)}
          />
        </Row>
      </Card>
      <OrdersTable
        label="Free tickets"
        filter={{ eventId: event.id, filter: "complimentary" }}
        empty={
          <EmptyState
            icon="gift"
            title="Nobody is on the guest list"
            message="Give tickets to artists, crew or friends of the house by e-mail address."
          />
        }
      />
      {isGiving && (
        <FreeTicketsModal
          eventId={event.id}
          onClose={() => setIsGiving(false)}
        />
      )}
    </>
  );
}
