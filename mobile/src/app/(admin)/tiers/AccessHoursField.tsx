import type { AccessHours, TierInput } from "@hotcue/core/api/tiers";
import { WEEKDAY_NAMES } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { View } from "react-native";
import DayHoursEditor, {
  type Period,
} from "@/src/app/(admin)/tiers/DayHoursEditor";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import ButtonRow from "@/src/components/ButtonRow";
import FieldFrame from "@/src/components/FieldFrame";
import {
  ALL_DAY_PERIOD,
  WEEKDAYS_FROM_MONDAY,
} from "@/src/lib/resources/accessHours";
import { useField } from "@/src/lib/forms/useField";

type Props = { control: Control<TierInput, unknown> };

export default function AccessHoursField({ control }: Props): ReactElement {
  const {
    value: accessHours = [],
    setValue,
    frame,
  } = useField<AccessHours, TierInput, TierInput>({
    control,
    name: "accessHours",
    label: "Access hours",
  });

  function listPeriods(weekday: number): Period[] {
    return accessHours.filter((period) => period.weekday === weekday);
  }

  function setPeriods(weekdays: readonly number[], periods: Period[]): void {
    setValue([
      ...accessHours.filter(({ weekday }) => !weekdays.includes(weekday)),
      ...weekdays.flatMap((weekday) =>
        periods.map((period) => ({ ...period, weekday })),
      ),
    ]);
  }

  return (
    <FieldFrame {...frame}>
      <AppText variant="secondary">
        Hours can run past midnight, such as 20:00 to 02:00.
      </AppText>
      <ButtonRow>
        <Button
          label="Any hour"
          variant="secondary"
          onPress={() => setPeriods(WEEKDAYS_FROM_MONDAY, [ALL_DAY_PERIOD])}
        />
        <Button
          label="Copy Monday to all"
          variant="secondary"
          onPress={() =>
            setPeriods(
              WEEKDAYS_FROM_MONDAY,
              listPeriods(WEEKDAYS_FROM_MONDAY[0]),
            )
          }
        />
      </ButtonRow>
      <View>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <DayHoursEditor
            key={weekday}
            dayName={WEEKDAY_NAMES[weekday]}
            periods={listPeriods(weekday)}
            onChange={(periods) => setPeriods([weekday], periods)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
