import type { TierInput } from "@hotcue/core/api/tiers";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import AccessHoursField from "@/src/app/(admin)/tiers/AccessHoursField";
import TierDoorsField from "@/src/app/(admin)/tiers/TierDoorsField";
import NumberField from "@/src/components/NumberField";
import ParsedTextField from "@/src/components/ParsedTextField";
import TextField from "@/src/components/TextField";

type Props = { control: Control<TierInput, unknown> };

function parseLines(text: string): string[] {
  return text.split("\n").filter((line) => line.trim() !== "");
}

export default function TierFields({ control }: Props): ReactElement {
  return (
    <>
      <TextField control={control} name="name" label="Name" />
      <ParsedTextField
        control={control}
        name="privileges"
        label="Privileges"
        hint="One per line. Members see them on their card."
        multiline
        parseText={parseLines}
        formatValue={(lines) => lines.join("\n")}
      />
      <NumberField
        control={control}
        name="guestPassesPerMonth"
        label="Guest passes a month"
      />
      <TierDoorsField control={control} />
      <AccessHoursField control={control} />
    </>
  );
}
