import type { EventInput, VenueEvent } from "@hotcue/core/api/events";
import {
  formatDecimalAmount,
  getFractionDigitCount,
  parseDecimalAmount,
} from "@hotcue/core/money";
import { hasEventEnded } from "@hotcue/core/rules/events";
import { formatDateTimeRange } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import DateTimeField from "@/src/components/DateTimeField";
import ImageField from "@/src/components/ImageField";
import Notice from "@/src/components/Notice";
import NumberField from "@/src/components/NumberField";
import ParsedTextField from "@/src/components/ParsedTextField";
import TextField from "@/src/components/TextField";
import { formatPrice } from "@/src/lib/resources/events";
import type { Form } from "@/src/lib/forms/useZodForm";
import { useProfile } from "@/src/lib/resources/profile";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = {
  form: Form<EventInput>;
  /** Null when adding. */
  event: VenueEvent | null;
};

/** Repeats the parsed price, so that the admin sees how the text was read. */
function getPriceHint(priceCents: number, currency: string): string {
  if (Number.isInteger(priceCents))
    return `Buyers see: ${formatPrice(priceCents, currency)}`;
  return `In ${currency}, such as ${(15).toFixed(getFractionDigitCount(currency))}, with no symbol or thousands separator. Enter 0 for a free event.`;
}

export default function EventFields({
  form: { control },
  event,
}: Props): ReactElement {
  const { currency, timeZone } = useProfile().venue;
  const { now } = useVenueTime();
  const [startsAt, endsAt, priceCents] = useWatch({
    control,
    name: ["startsAt", "endsAt", "priceCents"],
  });
  const isHolderMailDue =
    event !== null &&
    event.sold > 0 &&
    (startsAt !== event.startsAt || endsAt !== event.endsAt) &&
    !(hasEventEnded(event, now) && hasEventEnded({ endsAt }, now));
  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <DateTimeField control={control} name="startsAt" label="Start" />
      <DateTimeField
        control={control}
        name="endsAt"
        label="End"
        hint={
          startsAt && endsAt > startsAt
            ? `Listed as: ${formatDateTimeRange(startsAt, endsAt, timeZone)}`
            : "For a night that runs past midnight, choose the next day."
        }
      />
      {isHolderMailDue && (
        <Notice
          tone="warning"
          message="Saving e-mails the new time to everyone who holds a ticket."
        />
      )}
      <ParsedTextField
        control={control}
        name="priceCents"
        label="Price"
        hint={getPriceHint(priceCents, currency)}
        inputMode="decimal"
        parseText={(text) => parseDecimalAmount(text, currency) ?? NaN}
        formatValue={(amountCents) =>
          formatDecimalAmount(amountCents, currency)
        }
      />
      <NumberField
        control={control}
        name="capacity"
        label="Capacity"
        hint="Free tickets for the guest list count too."
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        multiline
      />
      <ImageField
        control={control}
        name="imageUrl"
        label="Image"
        hint="Landscape works best. Without one, the event gets its own artwork."
      />
    </>
  );
}
