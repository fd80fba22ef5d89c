import type { DoorInput, LockDevice } from "@hotcue/core/api/doors";
import type { Page } from "@hotcue/core/api/paging";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import LoadingState from "@/src/components/LoadingState";
import Notice from "@/src/components/Notice";
import SelectField from "@/src/components/SelectField";
import TextField from "@/src/components/TextField";
import { getErrorMessage } from "@/src/lib/api/errors";

type Props = {
  control: Control<DoorInput, unknown>;
  locksQuery: UseQueryResult<Page<LockDevice>>;
};

/** Picks one of the lock service's locks, or takes a typed name when the service lists none. */
export default function LockField({
  control,
  locksQuery: { data, error, isFetched },
}: Props): ReactElement {
  const lockDeviceId = useWatch({ control, name: "lockDeviceId" });
  if (!isFetched) return <LoadingState />;

  if (!data?.items.length) {
    return (
      <>
        <TextField
          control={control}
          name="lockDeviceId"
          label="Lock"
          hint="Its name in the lock service, such as lock.front_door."
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Notice tone="warning" message={error && getErrorMessage(error)} />
      </>
    );
  }

  const options = data.items.map(({ id, name, isAvailable }) => ({
    value: id,
    label: isAvailable ? name : `${name} (not responding)`,
  }));
  if (lockDeviceId && !options.some(({ value }) => value === lockDeviceId))
    options.push({ value: lockDeviceId, label: `${lockDeviceId} (not found)` });
  return (
    <SelectField
      control={control}
      name="lockDeviceId"
      label="Lock"
      options={options}
    />
  );
}
