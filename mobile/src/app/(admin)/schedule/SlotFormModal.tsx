import {
  adminScheduleEndpoints,
  type ScheduleSlot,
  type ScheduleSlotInput,
} from "@hotcue/core/api/schedule";
import { PERFORMER_ROLE_LABELS } from "@hotcue/core/labels";
import { suggestNextSlot } from "@hotcue/core/rules/schedule";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import TimeField from "@/src/app/(admin)/schedule/TimeField";
import ResourceFormModal from "@/src/components/AdminResourcePage/ResourceFormModal";
import DateField from "@/src/components/DateField";
import FieldFrame from "@/src/components/FieldFrame";
import ImageField from "@/src/components/ImageField";
import Row from "@/src/components/Row";
import SelectField from "@/src/components/SelectField";
import TextField from "@/src/components/TextField";
import type { Form } from "@/src/lib/forms/useZodForm";
import { listLabelOptions } from "@/src/lib/ui/options";

type Props = {
  /** Null when adding. */
  slot: ScheduleSlot | null;
  date: string;
  /** The last slot of `date`, which a new slot follows by default. */
  previousSlot: ScheduleSlot | undefined;
  onClose: () => void;
};

function renderSlotFields({ control }: Form<ScheduleSlotInput>): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="performerName"
        label="Performer"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="role"
        label="Role"
        options={listLabelOptions(PERFORMER_ROLE_LABELS)}
      />
      <TextField control={control} name="room" label="Room" />
      <DateField control={control} name="date" label="Date" />
      <FieldFrame hint="A slot can end after midnight. One that starts after midnight needs the next day's date.">
        <Row gap="md" style={styles.times}>
          <View style={styles.time}>
            <TimeField control={control} name="start" label="Start" />
          </View>
          <View style={styles.time}>
            <TimeField control={control} name="end" label="End" />
          </View>
        </Row>
      </FieldFrame>
      <ImageField
        control={control}
        name="graphicUrl"
        label="Lineup graphic"
        hint="Optional. Members share it as the day's lineup; without one, Hotcue draws it from the day's slots."
      />
    </>
  );
}

export default function SlotFormModal({
  slot,
  date,
  previousSlot,
  onClose,
}: Props): ReactElement {
  return (
    <ResourceFormModal
      endpoints={adminScheduleEndpoints}
      noun="slot"
      item={slot}
      getFormValues={() =>
        slot ?? { ...suggestNextSlot(date, previousSlot), graphicUrl: null }
      }
      renderFields={renderSlotFields}
      fieldDependencies={{ start: "end", end: "start" }}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  times: { alignItems: "flex-start" },
  time: { flex: 1 },
});
