import type { SalesDay } from "@hotcue/core/api/dashboard";
import { formatCount } from "@hotcue/core/labels";
import { formatMoney } from "@hotcue/core/money";
import type { ReactElement } from "react";
import BreakdownRow from "@/src/app/(admin)/dashboard/BreakdownRow";
import ChartCard from "@/src/app/(admin)/dashboard/ChartCard";
import { sumValues } from "@/src/app/(admin)/dashboard/chartScale";
import AppText from "@/src/components/AppText";
import EmptyState from "@/src/components/EmptyState";
import { useProfile } from "@/src/lib/resources/profile";

const SERIES = [
  { field: "paidTicketCount", label: "Paid", color: "brand" },
  { field: "freeTicketCount", label: "Free", color: "purple" },
] as const;

type Props = { salesDays: SalesDay[] };

export default function SalesCard({ salesDays }: Props): ReactElement {
  const { currency } = useProfile().venue;

  function sumField(field: Exclude<keyof SalesDay, "date">): number {
    return sumValues(salesDays.map((day) => day[field]));
  }

  return (
    <ChartCard
      title="Ticket sales"
      total={formatMoney(sumField("revenueCents"), currency)}
      totalCaption={`from ${formatCount(sumField("paidTicketCount"), "paid ticket")}`}
      axisTitle="Tickets a day"
      seriesColors={SERIES.map(({ color }) => color)}
      days={salesDays.map((day) => ({
        date: day.date,
        values: SERIES.map(({ field }) => day[field]),
        valueText: `${day.paidTicketCount} paid, ${day.freeTicketCount} free, ${formatMoney(day.revenueCents, currency)}`,
      }))}
      empty={
        <EmptyState
          isInline
          icon="tag"
          title="No tickets sold"
          message={`There were no sales in the last ${salesDays.length} days. Put an event on sale under Events and sales.`}
        />
      }
    >
      {SERIES.map(({ field, label, color }) => (
        <BreakdownRow
          key={field}
          label={label}
          color={color}
          value={sumField(field)}
          max={sumField("paidTicketCount") + sumField("freeTicketCount")}
          valueText={formatCount(sumField(field), "ticket")}
        />
      ))}
      <AppText variant="secondary">Refunded orders are left out.</AppText>
    </ChartCard>
  );
}
