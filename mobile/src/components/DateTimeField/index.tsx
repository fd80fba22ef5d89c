import { calendarDateSchema } from "@hotcue/core/api/fields";
import {
  getCalendarDate,
  getWallClockTime,
  resolveInstant,
} from "@hotcue/core/time/venueTime";
import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import DateTimeInput from "@/src/components/DateTimeInput";
import FieldFrame from "@/src/components/FieldFrame";
import Row from "@/src/components/Row";
import { useField, type FieldProps } from "@/src/lib/forms/useField";
import { useProfile } from "@/src/lib/resources/profile";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  minDate?: string;
};

type Parts = { date: string | null; time: string | null };

/** Edits an ISO 8601 instant as a date and a time in the venue's time zone. Stores null until both are set. */
export default function DateTimeField<Values extends FieldValues, Output>({
  minDate,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const { timeZone } = useProfile().venue;
  const { value, setValue, frame } = useField<string | null, Values, Output>(
    fieldProps,
  );
  const [incompleteParts, setIncompleteParts] = useState<Parts>({
    date: null,
    time: null,
  });
  const parts = value
    ? {
        date: getCalendarDate(value, timeZone),
        time: getWallClockTime(value, timeZone),
      }
    : incompleteParts;
  const isInvalid = frame.errorMessage !== undefined;

  function changeParts(nextParts: Parts): void {
    const date = calendarDateSchema.safeParse(nextParts.date).data;
    setIncompleteParts(nextParts);
    setValue(
      date && nextParts.time
        ? resolveInstant(date, nextParts.time, timeZone).toISOString()
        : null,
    );
  }

  return (
    <FieldFrame {...frame}>
      <Row>
        <DateTimeInput
          mode="date"
          label={`${frame.label} date`}
          value={parts.date}
          onChange={(date) => changeParts({ ...parts, date })}
          minDate={minDate}
          isInvalid={isInvalid}
        />
        <DateTimeInput
          mode="time"
          label={`${frame.label} time`}
          value={parts.time}
          onChange={(time) => changeParts({ ...parts, time })}
          isInvalid={isInvalid}
        />
      </Row>
    </FieldFrame>
  );
}
