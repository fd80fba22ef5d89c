import type { Lineup, Schedule } from "@hotcue/core/api/schedule";
import { formatDate } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import DaySlotList from "@/src/components/DaySlotList";
import { shareLineup } from "@/src/lib/resources/schedule";

type Props = {
  schedule: Schedule;
  date: string;
  /** Adds a button that shares this lineup. */
  lineup?: Lineup;
};

export default function DayCard({
  schedule,
  date,
  lineup,
}: Props): ReactElement {
  const title = formatDate(date, "long");
  return (
    <Card
      title={title}
      action={
        lineup && (
          <Button
            label="Share"
            accessibilityLabel={`Share lineup for ${title}`}
            icon="share-2"
            variant="link"
            onPress={() => shareLineup(lineup)}
          />
        )
      }
    >
      <DaySlotList schedule={schedule} date={date} />
    </Card>
  );
}
