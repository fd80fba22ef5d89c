import type { GuestPassAllowance } from "@hotcue/core/api/guestPasses";
import { formatCount } from "@hotcue/core/labels";
import { countRemainingPasses } from "@hotcue/core/rules/guestPasses";
import { formatDate } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import Card from "@/src/components/Card";
import ListRow from "@/src/components/ListRow";
import ProgressBar from "@/src/components/ProgressBar";

type Props = { allowance: GuestPassAllowance };

export default function AllowanceCard({ allowance }: Props): ReactElement {
  const { limit, usedCount, resetDate } = allowance;
  if (limit === 0)
    return (
      <Card>
        <ListRow
          title="No guest passes included"
          subtitle="Ask staff about a membership that has them."
        />
      </Card>
    );
  return (
    <Card>
      <ListRow
        title={`${countRemainingPasses(allowance)} of ${formatCount(limit, "pass", "passes")} left this month`}
        subtitle={`Resets on ${formatDate(resetDate, "dayMonth")}`}
      />
      <ProgressBar
        label="Passes used this month"
        value={usedCount}
        max={limit}
      />
    </Card>
  );
}
