import type { ReactNode } from "react";
import PendingOrderCard from "@/src/components/PendingOrderCard";
import { usePendingOrdersQuery } from "@/src/lib/resources/orders";

export default function PendingOrdersCard(): ReactNode {
  return usePendingOrdersQuery().data?.items.map((order) => (
    <PendingOrderCard key={order.id} order={order} />
  ));
}
