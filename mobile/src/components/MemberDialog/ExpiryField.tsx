import { listExpiryOptions } from "@hotcue/core/rules/membershipChange";
import { getToday } from "@hotcue/core/time/venueTime";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import ChipGroup from "@/src/components/ChipGroup";
import DateField from "@/src/components/DateField";
import Notice from "@/src/components/Notice";
import { spacing } from "@/src/constants/layout";
import { useField, type FieldProps } from "@/src/lib/forms/useField";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props<Values extends FieldValues, Output> = Pick<
  FieldProps<Values, Output>,
  "control" | "name"
> & {
  /** The date from which the quick choices count. The default is today. */
  baseDate?: string;
};

export default function ExpiryField<Values extends FieldValues, Output>({
  baseDate,
  ...binding
}: Props<Values, Output>): ReactElement {
  const fieldProps = { ...binding, label: "Valid through" };
  const today = getToday(useVenueTime());
  const { value = null, setValue } = useField<string | null, Values, Output>(
    fieldProps,
  );
  return (
    <View style={styles.field}>
      <DateField {...fieldProps} />
      <ChipGroup
        label="Membership length"
        options={listExpiryOptions(baseDate ?? today)}
        value={value}
        onChange={setValue}
      />
      {value !== null && value < today && (
        <Notice
          tone="warning"
          message="This date has passed. The membership is expired until you choose a later one."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
