import type { StudioUse } from "@hotcue/core/api/dashboard";
import { formatDuration } from "@hotcue/core/time/format";
import { HOUR_MS, MINUTE_MS } from "@hotcue/core/time/units";
import type { ReactElement } from "react";
import BreakdownRow from "@/src/app/(admin)/dashboard/BreakdownRow";
import ChartCard from "@/src/app/(admin)/dashboard/ChartCard";
import { sumValues } from "@/src/app/(admin)/dashboard/chartScale";
import EmptyState from "@/src/components/EmptyState";

type Props = { studioUse: StudioUse };

export default function StudioUseCard({
  studioUse: { days, studios },
}: Props): ReactElement {
  const totalMinutes = sumValues(days.map((day) => day.bookedMinutes));
  return (
    <ChartCard
      title="Studio use"
      total={formatDuration(totalMinutes)}
      totalCaption="booked"
      axisTitle="Hours a day"
      seriesColors={["action"]}
      days={days.map(({ date, bookedMinutes }) => ({
        date,
        values: [(bookedMinutes * MINUTE_MS) / HOUR_MS],
        valueText: formatDuration(bookedMinutes),
      }))}
      empty={
        <EmptyState
          isInline
          icon="mic"
          title="No studio sessions"
          message={`No studio was booked in the last ${days.length} days. Members' sessions appear here.`}
        />
      }
    >
      {studios.map(({ id, name, bookedMinutes }) => (
        <BreakdownRow
          key={id}
          label={name}
          value={bookedMinutes}
          max={totalMinutes}
          valueText={formatDuration(bookedMinutes)}
        />
      ))}
    </ChartCard>
  );
}
