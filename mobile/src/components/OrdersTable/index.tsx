import {
  adminOrderEndpoints,
  type AdminOrder,
  type OrderFilter,
} from "@hotcue/core/api/orders";
import { ORDER_STATE_LABELS, REFUND_STATE_LABELS } from "@hotcue/core/labels";
import { formatRelativeDateTime } from "@hotcue/core/time/format";
import { useState, type ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import Button from "@/src/components/Button";
import DataTable from "@/src/components/DataTable";
import AnnotatedCell from "@/src/components/DataTable/AnnotatedCell";
import type { Column } from "@/src/components/DataTable/types";
import RefundDialog from "@/src/components/OrdersTable/RefundDialog";
import { SALES_POLLING } from "@/src/components/OrdersTable/salesPolling";
import {
  ORDER_STATE_TONES,
  REFUND_STATE_TONES,
} from "@/src/constants/statusTones";
import { usePagedQuery } from "@/src/lib/api/paging";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { formatPrice } from "@/src/lib/resources/events";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { label: string; filter: OrderFilter; empty: ReactElement };

function renderBuyer({ buyerName, buyerEmail }: AdminOrder): ReactElement {
  return (
    <AnnotatedCell note={buyerEmail === buyerName ? null : buyerEmail}>
      <AppText variant="bodyStrong">{buyerName}</AppText>
    </AnnotatedCell>
  );
}

function renderStatus({
  state,
  amountCents,
  refundState,
  refundFailureMessage,
}: AdminOrder): ReactElement {
  if (refundState === null)
    return (
      <Badge
        label={
          state === "paid" && amountCents === 0
            ? "Issued"
            : ORDER_STATE_LABELS[state]
        }
        tone={ORDER_STATE_TONES[state]}
      />
    );
  return (
    <AnnotatedCell note={refundFailureMessage}>
      <Badge
        label={REFUND_STATE_LABELS[refundState]}
        tone={REFUND_STATE_TONES[refundState]}
      />
    </AnnotatedCell>
  );
}

export default function OrdersTable({
  label,
  filter,
  empty,
}: Props): ReactElement {
  const venueTime = useVenueTime();
  const source = usePagedQuery(
    adminOrderEndpoints.list,
    { query: filter },
    SALES_POLLING,
  );
  const retryMutation = useEndpointMutation(adminOrderEndpoints.refund, {
    successMessage: "Trying the refund again",
  });
  const [orderToRefund, setOrderToRefund] = useState<AdminOrder>();
  const columns: Column<AdminOrder>[] = [
    filter.userId === undefined
      ? { title: "Buyer", flex: 2.4, renderCell: renderBuyer }
      : {
          title: "Event",
          flex: 2.4,
          renderCell: ({ event }): string => event.title,
        },
    { title: "Tickets", flex: 0.6, renderCell: ({ quantity }) => quantity },
    {
      title: "Amount",
      flex: 0.9,
      renderCell: (order) =>
        order.isComplimentary
          ? "Guest list"
          : formatPrice(order.amountCents, order.currency),
    },
    {
      title: "Ordered",
      flex: 1.4,
      renderCell: ({ createdAt }) =>
        formatRelativeDateTime(createdAt, venueTime),
    },
    { title: "Status", flex: 1.8, renderCell: renderStatus },
  ];

  function renderActions(order: AdminOrder): ReactElement | null {
    if (order.refundState === "failed")
      return (
        <Button
          label="Retry"
          accessibilityLabel={`Retry the refund to ${order.buyerName}`}
          variant="link"
          onPress={() =>
            retryMutation.mutateAsync({ params: { id: order.id } })
          }
        />
      );
    if (order.state !== "paid") return null;
    const actionLabel = order.amountCents > 0 ? "Refund" : "Revoke";
    return (
      <Button
        label={actionLabel}
        accessibilityLabel={`${actionLabel} the order of ${order.buyerName}`}
        variant="link"
        onPress={() => setOrderToRefund(order)}
      />
    );
  }

  return (
    <>
      <DataTable
        label={label}
        source={source}
        columns={columns}
        renderActions={renderActions}

        empty={empty}
      />
      {orderToRefund && (
        <RefundDialog
          order={orderToRefund}
          onClose={() => setOrderToRefund(undefined)}
        />
      )}
    </>
  );
}
