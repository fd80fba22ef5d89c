import {
  adminScheduleEndpoints,
  type WeekCopy,
} from "@hotcue/core/api/schedule";
import { formatCount } from "@hotcue/core/labels";
import { WEEK_DAY_COUNT } from "@hotcue/core/rules/schedule";
import { addCalendarDays } from "@hotcue/core/time/calendar";
import { formatDate } from "@hotcue/core/time/format";
import { useState, type ReactElement } from "react";
import Button from "@/src/components/Button";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { showToast } from "@/src/lib/ui/toast";

type Props = {
  weekStart: string;
  slotCount: number;
  onCopied: (targetWeekStart: string) => void;
};

function describeCopy({ copiedCount, skippedCount }: WeekCopy): string {
  const copiedText = `Copied ${formatCount(copiedCount, "slot")}`;
  return skippedCount === 0
    ? copiedText
    : `${copiedText}. Skipped ${skippedCount} whose time was already filled.`;
}

export default function CopyWeekButton({
  weekStart,
  slotCount,
  onCopied,
}: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const targetWeekStart = addCalendarDays(weekStart, WEEK_DAY_COUNT);
  const copyMutation = useEndpointMutation(adminScheduleEndpoints.copyWeek, {
    onSuccess: (result) => {
      showToast(describeCopy(result));
      onCopied(targetWeekStart);
    },
  });
  return (
    <>
      <Button
        label="Copy week forward"
        icon="copy"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Copy ${formatCount(slotCount, "slot")} to the week of ${formatDate(targetWeekStart, "dayMonth")}?`}
          message="Nothing in that week is replaced: a slot is skipped if its room or performer already has one at that time. Uploaded graphics aren't copied."
          confirmLabel="Copy slots"
          onConfirm={() => copyMutation.mutateAsync({ body: { weekStart } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
